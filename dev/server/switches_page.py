"""The page at /dev, which lists the test logins and sets the switches."""

from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse, RedirectResponse

from dev.server.seed.accounts import TEST_LOGINS, TEST_PASSWORD
from dev.server.switches import Switches
from redloop.templating import template_environment

TEMPLATE_PATH = Path(__file__).with_suffix(".html")


def create_switches_router(switches: Switches) -> APIRouter:
    router = APIRouter(include_in_schema=False)
    template = template_environment.from_string(TEMPLATE_PATH.read_text(encoding="utf-8"))

    @router.get("/dev")
    def show_switches() -> HTMLResponse:
        html = template.render(
            fields=Switches.model_fields,
            switches=switches,
            logins=TEST_LOGINS,
            password=TEST_PASSWORD,
        )
        return HTMLResponse(html)

    @router.post("/dev")
    def set_switches(submitted_switches: Annotated[Switches, Form()]) -> RedirectResponse:
        for name, value in submitted_switches:
            setattr(switches, name, value)
        return RedirectResponse("/dev", status_code=303)

    return router
