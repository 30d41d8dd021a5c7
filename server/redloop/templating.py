from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

template_environment = Environment(
    loader=PackageLoader("redloop"),
    autoescape=select_autoescape(disabled_extensions=["txt"], default=True),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(template_name: str, **context: object) -> str:
    return template_environment.get_template(template_name).render(context)
