from uuid import UUID, uuid4

from fastapi import APIRouter, Response

from redloop.assistant import memory
from redloop.assistant.schemas import MemoryInput
from redloop.office.cookies import redirect_with_notice
from redloop.office.page import CurrentPage

STANDARDS_URL = "/office/standards"

router = APIRouter(prefix="/standards")


@router.get("")
def show_memories(page: CurrentPage) -> Response:
    return page.render_template(
        "office/standards/list.html",
        memories=memory.list_memories(page.session, page.actor),
        memory_id=uuid4(),
    )


@router.post("")
def add_memory(page: CurrentPage) -> Response:
    with page.begin_submission() as session:
        memory.add_memory(session, page.actor, page.form.parse_model(MemoryInput))
        return redirect_with_notice(STANDARDS_URL, "Added. The assistant uses it from now on.")
    return show_memories(page)


@router.get("/{memory_id}")
def show_memory_form(memory_id: UUID, page: CurrentPage) -> Response:
    stored_memory = memory.load_memory_for_write(page.session, page.actor, memory_id)
    return page.render_template("office/standards/edit.html", memory=stored_memory)


@router.post("/{memory_id}")
def update_memory(memory_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission() as session:
        memory.update_memory(session, page.actor, page.form.parse_model(MemoryInput, id=memory_id))
        return redirect_with_notice(STANDARDS_URL, "Changes saved.")
    return show_memory_form(memory_id, page)


@router.post("/{memory_id}/delete")
def delete_memory(memory_id: UUID, page: CurrentPage) -> Response:
    memory.delete_memory(page.session, page.actor, memory_id)
    return redirect_with_notice(STANDARDS_URL, "Deleted. The assistant no longer uses it.")
