from uuid import uuid4

import jwt
import pytest
from pydantic import ValidationError

from homestand.billing.app_store import AppStoreSettings
from homestand.billing.models import Plan
from homestand.billing.verifier import StoreTransaction
from homestand.core.errors import ApiError, ErrorCode
from tests.support.app_store import (
    CERTIFICATE_VALIDITY,
    INTERMEDIATE_OID,
    LEAF_OID,
    AppStoreSigner,
    issue_credential,
)
from tests.support.billing import add_days
from tests.support.clock import DEFAULT_TIME


def assert_proof_rejected(verifier, proof, expected_cause):
    with pytest.raises(ApiError, match=expected_cause) as error_info:
        verifier.verify_proof(proof)
    assert error_info.value.code is ErrorCode.INVALID_PURCHASE_PROOF


def test_verify_proof_returns_transaction_fields(create_verifier, signer):
    user_id = uuid4()
    proof = signer.sign_transaction(
        originalTransactionId="42",
        appAccountToken=str(user_id),
        productId="pro_yearly",
        offerType=1,
        offerDiscountType="FREE_TRIAL",
        expiresDate=add_days(7),
        revocationDate=add_days(2),
        signedDate=add_days(3),
    )

    assert create_verifier(signer).verify_proof(proof) == StoreTransaction(
        original_transaction_id="42",
        purchaser_id=user_id,
        plan=Plan.YEARLY,
        is_trial=True,
        purchased_at=DEFAULT_TIME,
        expires_at=add_days(7),
        revoked_at=add_days(2),
        signed_at=add_days(3),
    )


def test_verify_proof_rejects_chain_under_other_root(create_verifier, signer):
    proof = AppStoreSigner().sign_transaction()

    assert_proof_rejected(create_verifier(signer), proof, "VerificationError")


@pytest.mark.parametrize("missing_oid", ["leaf_oid", "intermediate_oid"])
def test_verify_proof_rejects_chain_without_app_store_extension(create_verifier, missing_oid):
    signer = AppStoreSigner(**{missing_oid: None})

    assert_proof_rejected(create_verifier(signer), signer.sign_transaction(), "ExtensionNotFound")


def test_verify_proof_rejects_leaf_issued_by_root(create_verifier, signer):
    signer.leaf = issue_credential("Leaf", issuer=signer.root, is_ca=False, extension_oid=LEAF_OID)

    assert_proof_rejected(create_verifier(signer), signer.sign_transaction(), "VerificationError")


def test_verify_proof_rejects_intermediate_that_is_not_a_ca(create_verifier, signer):
    signer.intermediate = issue_credential(
        "Intermediate", issuer=signer.root, is_ca=False, extension_oid=INTERMEDIATE_OID
    )
    signer.leaf = issue_credential(
        "Leaf", issuer=signer.intermediate, is_ca=False, extension_oid=LEAF_OID
    )

    assert_proof_rejected(create_verifier(signer), signer.sign_transaction(), "VerificationError")


def test_verify_proof_rejects_signature_made_after_certificate_expiry(create_verifier, signer):
    proof = signer.sign_transaction(signedDate=add_days(2) + CERTIFICATE_VALIDITY)

    assert_proof_rejected(create_verifier(signer), proof, "VerificationError")


def test_verify_proof_rejects_modified_claims(create_verifier, signer):
    header, _, signature = signer.sign_transaction().split(".")
    _, claims, _ = signer.sign_transaction(expiresDate=add_days(700)).split(".")

    assert_proof_rejected(
        create_verifier(signer), f"{header}.{claims}.{signature}", "InvalidSignatureError"
    )


def test_verify_proof_rejects_unsigned_token_with_valid_chain(create_verifier, signer):
    decoded = jwt.decode_complete(signer.sign_transaction(), options={"verify_signature": False})
    proof = jwt.encode(decoded["payload"], None, "none", headers={"x5c": decoded["header"]["x5c"]})

    assert_proof_rejected(create_verifier(signer), proof, "InvalidAlgorithmError")


@pytest.mark.parametrize("chain", [None, [], ["AAAA", "AAAA"], ["AAAA", "球", ""], [1, 2, 3]])
def test_verify_proof_rejects_malformed_chain(create_verifier, signer, chain):
    proof = jwt.encode({"signedDate": 1_789_000_000_000}, None, "none", headers={"x5c": chain})

    assert_proof_rejected(create_verifier(signer), proof, "signature verification failed")


@pytest.mark.parametrize("proof", ["", "a.b.c", "購買證明", "\ud800"])
def test_verify_proof_rejects_text_that_is_not_a_jws(create_verifier, signer, proof):
    assert_proof_rejected(create_verifier(signer), proof, "signature verification failed")


@pytest.mark.parametrize(
    ("claims", "expected_cause"),
    [
        ({"bundleId": "com.example.other"}, "bundle_id=com.example.other"),
        ({"environment": "Sandbox"}, "environment=Sandbox"),
        ({"productId": "pro_lifetime"}, "claim productId"),
    ],
)
def test_verify_proof_rejects_unaccepted_claim(create_verifier, signer, claims, expected_cause):
    proof = signer.sign_transaction(**claims)

    assert_proof_rejected(create_verifier(signer), proof, expected_cause)


def test_verify_proof_accepts_sandbox_when_enabled(create_verifier, signer):
    verifier = create_verifier(signer, app_store_accept_sandbox=True)

    transaction = verifier.verify_proof(signer.sign_transaction(environment="Sandbox"))

    assert transaction.expires_at == add_days(30)


def test_settings_reject_root_file_that_is_not_der(tmp_path):
    path = tmp_path / "root.pem"
    path.write_text("-----BEGIN CERTIFICATE-----")

    with pytest.raises(ValidationError, match="DER format"):
        AppStoreSettings(app_store_root_certificate_path=path)
