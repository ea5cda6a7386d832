"""Writes a page into the web app's index.html, so that one response holds both."""

import re

from jinja2 import Environment, PackageLoader, StrictUndefined

from cochonnet.core.language import Language
from cochonnet.modules.share_pages.formatting import load_texts
from cochonnet.modules.share_pages.pages import Page

_REPLACED_TAGS = re.compile(
    r'<title>.*?</title>|<meta\s+(?:name="description"|property="og:)[^>]*>', re.DOTALL
)
_LANGUAGE_ATTRIBUTE = re.compile(r'(?<=<html lang=")[^"]*')
_HEAD_END = re.compile(r"(?=</head>)")
_BODY_START = re.compile(r"<body[^>]*>")

_templates = Environment(
    loader=PackageLoader(__package__),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


def render_page(page: Page, *, index_html: str | None, language: Language, public_url: str) -> str:
    """Return the document for `page`. Without `index_html` it stands alone."""
    context = {
        **page.context,
        "preview": page.preview,
        "text": load_texts(language),
        "public_url": public_url,
        "has_web_app": index_html is not None,
    }
    head = _templates.get_template("head.html").render(context)
    summary = _templates.get_template(page.template_name).render(context)

    document = index_html or _templates.get_template("shell.html").render()
    document = _LANGUAGE_ATTRIBUTE.sub(language, _REPLACED_TAGS.sub("", document), count=1)
    # Replacements are functions, so that backslashes in users' text are not read as group references.
    document = _BODY_START.sub(lambda tag: tag[0] + summary, document, count=1)
    return _HEAD_END.sub(lambda _: head, document, count=1)
