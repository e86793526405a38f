"""Generates a certificate chain in the App Store's shape, and signs payloads in its format."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA384
from cryptography.hazmat.primitives.serialization import Encoding

from tests.support.clock import DEFAULT_TIME

BUNDLE_ID = "tw.homestand.app"
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
CERTIFICATE_VALIDITY = timedelta(days=800)


@dataclass(frozen=True)
class Credential:
    certificate: x509.Certificate
    private_key: ec.EllipticCurvePrivateKey


def issue_credential(common_name, *, issuer=None, is_ca=True, extension_oid=None):
    private_key = ec.generate_private_key(ec.SECP384R1() if is_ca else ec.SECP256R1())
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])
    builder = x509.CertificateBuilder(
        issuer_name=issuer.certificate.subject if issuer else subject,
        subject_name=subject,
        public_key=private_key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=(DEFAULT_TIME - CERTIFICATE_VALIDITY).replace(tzinfo=None),
        not_valid_after=(DEFAULT_TIME + CERTIFICATE_VALIDITY).replace(tzinfo=None),
    )
    key_usage = x509.KeyUsage(
        digital_signature=not is_ca,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_ca,
        crl_sign=is_ca,
        encipher_only=False,
        decipher_only=False,
    )
    builder = builder.add_extension(key_usage, critical=True)
    builder = builder.add_extension(x509.BasicConstraints(is_ca, None), critical=True)
    if extension_oid:
        extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(extension_oid), b"\x05\x00")
        builder = builder.add_extension(extension, critical=False)
    signing_key = issuer.private_key if issuer else private_key
    return Credential(builder.sign(signing_key, SHA384()), private_key)


class AppStoreSigner:
    """Claims keep the App Store's camel-case names. A datetime is written as Unix milliseconds."""

    def __init__(self, *, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID):
        self.root = issue_credential("Root")
        self.intermediate = issue_credential(
            "Intermediate", issuer=self.root, extension_oid=intermediate_oid
        )
        self.leaf = issue_credential(
            "Leaf", issuer=self.intermediate, is_ca=False, extension_oid=leaf_oid
        )

    def write_root_certificate(self, directory):
        path = directory / "root.cer"
        path.write_bytes(self.root.certificate.public_bytes(Encoding.DER))
        return path

    def sign_claims(self, claims):
        chain = [
            b64encode(credential.certificate.public_bytes(Encoding.DER)).decode()
            for credential in (self.leaf, self.intermediate, self.root)
        ]
        payload = {
            name: int(value.timestamp() * 1000) if isinstance(value, datetime) else value
            for name, value in ({"signedDate": DEFAULT_TIME} | claims).items()
        }
        key = jwt.Key.load(self.leaf.private_key, "ES256")
        return jwt.encode(payload, key, "ES256", headers={"x5c": chain})

    def sign_transaction(self, **overrides):
        defaults = {
            "bundleId": BUNDLE_ID,
            "environment": "Production",
            "type": "Auto-Renewable Subscription",
            "originalTransactionId": "710000000000001",
            "productId": "pro_monthly",
            "purchaseDate": DEFAULT_TIME,
            "expiresDate": DEFAULT_TIME + timedelta(days=30),
        }
        return self.sign_claims(defaults | overrides)

    def sign_notification(self, notification_type, *, signed_at, transaction=None, renewal=None):
        signed_date = {"signedDate": signed_at}
        renewal_claims = signed_date | {"autoRenewStatus": 1} | (renewal or {})
        data = {
            "bundleId": BUNDLE_ID,
            "environment": "Production",
            "signedTransactionInfo": self.sign_transaction(**signed_date | (transaction or {})),
            "signedRenewalInfo": self.sign_claims(renewal_claims),
        }
        envelope = {"notificationType": notification_type, "notificationUUID": str(uuid4())}
        return self.sign_claims(signed_date | envelope | {"data": data})
