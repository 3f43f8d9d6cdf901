"""Renders the Jinja2 templates in app/templates. Values are escaped in every .html template."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from app.models.enums import Locale
from app.services import palette
from app.services.translation import Translator

ENVIRONMENT = Environment(
    loader=PackageLoader("app"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


def render_template(template_name: str, locale: Locale, **values: object) -> str:
    """Besides `values`, a template gets `locale`, `palette`, `translator` and `translate`."""
    translator = Translator(locale)
    return ENVIRONMENT.get_template(template_name).render(
        locale=locale,
        palette=palette,
        translator=translator,
        translate=translator.translate,
        **values,
    )
