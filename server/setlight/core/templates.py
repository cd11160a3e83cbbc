"""Rendering of the Jinja templates in `setlight/templates/`."""

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from setlight.core.settings import Settings

# Pages run no script, and their URLs can contain a secret that must not leak as a referrer.
PAGE_HEADERS = {
    "Content-Security-Policy": "script-src 'none'; base-uri 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

_GRADIENT_COUNT = 4

_environment = Environment(
    loader=PackageLoader("setlight"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def _get_gradient_index(row_id: object) -> int:
    """Pick the gradient of missing artwork as the app's `getFallbackGradient` does."""
    return sum(map(ord, str(row_id))) % _GRADIENT_COUNT


_environment.filters["gradient_index"] = _get_gradient_index


def render_email(settings: Settings, template_stem: str, /, **values: object) -> tuple[str, str]:
    """Return the rendered `.txt` and `.html` templates of `template_stem`."""
    return (
        _render_template(settings, f"{template_stem}.txt", **values),
        _render_template(settings, f"{template_stem}.html", **values),
    )


def render_page(
    settings: Settings, template_name: str, /, status_code: int = 200, **values: object
) -> HTMLResponse:
    """Return the rendered `template_name` as an HTML response with `PAGE_HEADERS`."""
    html = _render_template(settings, template_name, **values)
    return HTMLResponse(html, status_code, PAGE_HEADERS)


def _render_template(settings: Settings, template_name: str, /, **values: object) -> str:
    """Values are escaped in `.html` templates and left unchanged in `.txt` templates."""
    return _environment.get_template(template_name).render(
        base_url=settings.public_base_url, support_email=settings.support_email, **values
    )
