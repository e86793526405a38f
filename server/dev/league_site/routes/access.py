"""The main site's CDN cookie check and its two types of anti-forgery token."""

import secrets
from hashlib import sha256
from typing import Annotated

from fastapi import Depends, HTTPException, Request
from fastapi.responses import HTMLResponse

CDN_COOKIE = "__chtcdn"
TOKEN_NAME = "__RequestVerificationToken"
TOKEN_HEADER = "RequestVerificationToken"

PAGE_TEMPLATE = """<!DOCTYPE html>
<html lang="zh-Hant">
<head><meta charset="utf-8" /><title>{title}</title></head>
<body>
<form id="MainForm" method="post">
<input name="__RequestVerificationToken" type="hidden" value="{form_token}" />
<div class="DistTitle"><h3>{title}<span class="en"></span></h3></div>
<div id="PageListContainer">{content}</div>
</form>
<script>
function getList() {{
    $.ajax({{
        url: '{action}',
        type: 'POST',
        headers: {{
            RequestVerificationToken: '{header_token}'
        }}
    }});
}}
</script>
</body>
</html>
"""


async def check_cdn_cookie(request: Request) -> None:
    """Redirect a request without the CDN's cookie to its own URL, setting the cookie."""
    if CDN_COOKIE not in request.cookies:
        cookie = f"{CDN_COOKIE}={secrets.token_hex(16)}; Path=/"
        raise HTTPException(308, headers={"Location": str(request.url), "Set-Cookie": cookie})


def _derive_form_token(cookie: str) -> str:
    return sha256(f"form {cookie}".encode()).hexdigest()


def _derive_header_token(cookie: str) -> str:
    digest = sha256(f"header {cookie}".encode()).hexdigest()
    return f"{digest[:32]}:{digest[32:]}"


def render_page(request: Request, *, title: str, action: str, content: str = "") -> HTMLResponse:
    """Return a page with both tokens, which are valid only with the cookie that it sets."""
    cookie = request.cookies.get(TOKEN_NAME) or secrets.token_hex(16)
    response = HTMLResponse(
        PAGE_TEMPLATE.format(
            title=title,
            content=content,
            action=action,
            form_token=_derive_form_token(cookie),
            header_token=_derive_header_token(cookie),
        )
    )
    response.set_cookie(TOKEN_NAME, cookie, httponly=True)
    return response


async def read_form(request: Request) -> dict[str, str]:
    """Return the posted fields with lowercase names, because the site ignores their case."""
    return {name.lower(): str(value) for name, value in (await request.form()).items()}


PostedForm = Annotated[dict[str, str], Depends(read_form)]


async def check_header_token(request: Request) -> None:
    cookie = request.cookies.get(TOKEN_NAME)
    if cookie is None or request.headers.get(TOKEN_HEADER) != _derive_header_token(cookie):
        raise HTTPException(500, f"anti-forgery token does not match cookie {TOKEN_NAME}")


async def check_either_token(request: Request, form: PostedForm) -> None:
    cookie = request.cookies.get(TOKEN_NAME)
    if cookie is None or form.get(TOKEN_NAME.lower()) != _derive_form_token(cookie):
        await check_header_token(request)
