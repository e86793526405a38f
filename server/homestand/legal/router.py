from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from homestand.core.dependencies import Claims, CurrentRuntime
from homestand.core.language import Language
from homestand.legal.schemas import ContactDetails, LegalDocument
from homestand.legal.service import render_page

router = APIRouter(tags=["legal"])


@router.get("/contact")
async def get_contact_details(_claims: Claims, runtime: CurrentRuntime) -> ContactDetails:
    return ContactDetails(email=runtime.settings.contact_email)


@router.get("/legal/{language}/{document}", response_class=HTMLResponse)
async def get_legal_page(
    language: Language, document: LegalDocument, runtime: CurrentRuntime
) -> str:
    """A public web page, for the app's links and the store listings."""
    return render_page(document, language, contact_email=runtime.settings.contact_email)
