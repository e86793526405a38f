"""Renders the legal documents in `pages/` as web pages."""

from functools import cache
from html import escape
from pathlib import Path
from string import Template

from homestand.core.language import Language
from homestand.legal.schemas import LegalDocument

PAGES_DIRECTORY = Path(__file__).parent / "pages"


@cache
def render_page(document: LegalDocument, language: Language, *, contact_email: str) -> str:
    content = Template(_read_file(f"{language}/{document}.html"))
    return Template(_read_file(f"{language}/layout.html")).substitute(
        content=content.substitute(contact_email=escape(contact_email)),
        document=document,
        style_element=f"<style>{_read_file('style.css')}</style>",
    )


def _read_file(relative_path: str) -> str:
    return (PAGES_DIRECTORY / relative_path).read_text(encoding="utf-8")
