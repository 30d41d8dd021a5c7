from datetime import datetime
from zoneinfo import ZoneInfo

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from redloop import limits


def format_local_time(timestamp: datetime, time_zone: str) -> str:
    """Format as "Jan 8, 2027, 8:05 AM MST"."""
    return f"{timestamp.astimezone(ZoneInfo(time_zone)):%b %-d, %Y, %-I:%M %p %Z}"


template_environment = Environment(
    loader=PackageLoader("redloop"),
    autoescape=select_autoescape(disabled_extensions=["txt"], default=True),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
template_environment.filters["local_time"] = format_local_time
template_environment.globals["limits"] = limits


def render_template(template_name: str, **context: object) -> str:
    return template_environment.get_template(template_name).render(context)
