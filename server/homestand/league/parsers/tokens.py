"""The main site's two types of anti-forgery token."""

import re

from homestand.league.parsers.markup import parse_html

FORM_TOKEN_FIELD = "__RequestVerificationToken"
TOKEN_HEADER = "RequestVerificationToken"

_HEADER_TOKEN = re.compile(rb"RequestVerificationToken:\s*'([\w-]+:[\w-]+)'")
_HTML_DOCUMENT_START = re.compile(rb"\s*<(!doctype|html)", re.IGNORECASE)


def find_form_token(page: bytes) -> str | None:
    element = parse_html(page).select_one(f'input[name="{FORM_TOKEN_FIELD}"][value]')
    return str(element["value"]) if element else None


def find_header_token(page: bytes, action_path: str) -> str | None:
    """Return the token in the inline script that posts to `action_path`."""
    _, _, script = page.partition(action_path.encode())
    match = _HEADER_TOKEN.search(script)
    return match[1].decode() if match else None


def is_challenge_page(body: bytes) -> bool:
    """Every page of the site has a token; an HTML document without one comes from its CDN."""
    return bool(_HTML_DOCUMENT_START.match(body)) and TOKEN_HEADER.encode() not in body
