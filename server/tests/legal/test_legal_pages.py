import pytest

from homestand.core.language import Language
from homestand.legal.schemas import LegalDocument
from homestand.legal.service import render_page


@pytest.mark.parametrize(
    ("path", "expected_heading"),
    [("/legal/en/terms", "Terms of Use"), ("/legal/zh/account-deletion", "刪除帳號")],
)
async def test_page_is_served_without_a_token(anonymous_client, path, expected_heading):
    response = await anonymous_client.get(path)

    assert response.headers["content-type"] == "text/html; charset=utf-8"
    assert f"<h1>{expected_heading}</h1>" in response.text


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("document", LegalDocument)
def test_every_page_links_to_the_escaped_contact_address(document, language):
    page = render_page(document, language, contact_email="q&a@example.com")

    assert 'href="mailto:q&amp;a@example.com"' in page


async def test_file_that_is_not_a_document_is_not_served(anonymous_client):
    assert (await anonymous_client.get("/legal/en/layout")).status_code == 422


async def test_guest_can_read_the_contact_address(guest_client, settings):
    assert (await guest_client.get("/contact")).json() == {"email": settings.contact_email}
