"""Offline verification of the JWS format in which the App Store signs its data."""

from base64 import b64decode
from datetime import datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509.verification import (
    ExtensionPolicy,
    PolicyBuilder,
    Store,
    VerificationError,
)
from pydantic import AwareDatetime, BaseModel, Field

from homestand.core.errors import ApiError, ErrorCode

ALGORITHM = "ES256"
# Apple's root also certifies developers' own keys. Only the App Store's chain has both extensions.
LEAF_EXTENSION_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_EXTENSION_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    ValueError,
    VerificationError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)


class JwsHeader(BaseModel):
    # Base64 DER certificates: leaf, intermediate, root.
    x5c: tuple[str, str, str]


class JwsClaims(BaseModel):
    signed_date: AwareDatetime = Field(alias="signedDate")


def verify_signed_data(jws: str, *, root_certificate: x509.Certificate) -> dict[str, object]:
    """Return the claims of `jws` if an App Store key under `root_certificate` signed them."""
    try:
        unverified = jwt.decode_complete(jws, options={"verify_signature": False})
        leaf = _verify_certificate_chain(
            JwsHeader.model_validate(unverified["header"]),
            root_certificate=root_certificate,
            signed_at=JwsClaims.model_validate(unverified["payload"]).signed_date,
        )
        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise jwt.InvalidKeyError("leaf certificate has no elliptic-curve key")
        return jwt.decode(jws, jwt.Key.load(public_key, ALGORITHM), algorithms=[ALGORITHM])
    except VERIFICATION_ERRORS as error:
        raise ApiError(
            ErrorCode.INVALID_PURCHASE_PROOF,
            f"App Store signature verification failed with {type(error).__name__}",
        ) from error


def _verify_certificate_chain(
    header: JwsHeader, *, root_certificate: x509.Certificate, signed_at: datetime
) -> x509.Certificate:
    """Return the leaf certificate. The header's own root is untrusted, so it is not read."""
    leaf, intermediate = (
        x509.load_der_x509_certificate(b64decode(encoded)) for encoded in header.x5c[:2]
    )
    verifier = (
        PolicyBuilder()
        .store(Store([root_certificate]))
        .time(signed_at)
        # The leaf signs data, so the TLS rules for an end-entity certificate do not apply.
        .extension_policies(
            ca_policy=ExtensionPolicy.webpki_defaults_ca(), ee_policy=ExtensionPolicy.permit_all()
        )
        .build_client_verifier()
    )
    if verifier.verify(leaf, [intermediate]).chain != [leaf, intermediate, root_certificate]:
        raise VerificationError("leaf certificate was not issued by the intermediate")
    leaf.extensions.get_extension_for_oid(LEAF_EXTENSION_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_EXTENSION_OID)
    return leaf
