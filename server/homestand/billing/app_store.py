"""The production `PurchaseVerifier`: StoreKit 2 transactions and Server Notifications V2."""

from pathlib import Path
from typing import TypeVar

from cryptography import x509
from pydantic import FilePath, ValidationError, field_validator

from homestand.billing.app_store_payloads import (
    AppStorePayload,
    NotificationPayload,
    RenewalPayload,
    TransactionPayload,
)
from homestand.billing.app_store_signatures import verify_signed_data
from homestand.billing.verifier import RenewalStatus, StoreNotification, StoreTransaction
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.settings import EnvironmentSettings

PayloadT = TypeVar("PayloadT", bound=AppStorePayload)


class AppStoreSettings(EnvironmentSettings):
    # "Apple Root CA - G3" in DER format, as Apple publishes it.
    app_store_root_certificate_path: FilePath
    app_store_bundle_id: str = "tw.homestand.app"
    # Sandbox purchases are free of charge. App Review and TestFlight make only those.
    app_store_accept_sandbox: bool = False

    @field_validator("app_store_root_certificate_path")
    @classmethod
    def validate_root_certificate(cls, path: Path) -> Path:
        try:
            x509.load_der_x509_certificate(path.read_bytes())
        except ValueError:
            raise ValueError("file is not an X.509 certificate in DER format") from None
        return path


class AppStoreVerifier:
    def __init__(self, settings: AppStoreSettings) -> None:
        self._root_certificate = x509.load_der_x509_certificate(
            settings.app_store_root_certificate_path.read_bytes()
        )
        self._bundle_id = settings.app_store_bundle_id
        self._environments = {"Production"}
        if settings.app_store_accept_sandbox:
            self._environments.add("Sandbox")

    def verify_proof(self, proof: str) -> StoreTransaction:
        payload = self._decode_payload(proof, TransactionPayload)
        if payload.bundle_id != self._bundle_id:
            raise ApiError(
                ErrorCode.INVALID_PURCHASE_PROOF,
                f"bundle_id={payload.bundle_id} does not match {self._bundle_id}",
            )
        if payload.environment not in self._environments:
            raise ApiError(
                ErrorCode.INVALID_PURCHASE_PROOF,
                f"environment={payload.environment} is not accepted",
            )
        return StoreTransaction(
            original_transaction_id=payload.original_transaction_id,
            purchaser_id=payload.app_account_token,
            plan=payload.product_id,
            is_trial=payload.offer_discount_type == "FREE_TRIAL",
            purchased_at=payload.purchase_date,
            expires_at=payload.expires_date,
            revoked_at=payload.revocation_date,
            signed_at=payload.signed_date,
        )

    def verify_notification(self, signed_payload: str) -> StoreNotification | None:
        # Every notification type carries the resulting state, so the type itself is not read.
        # The enclosed transaction names the app and the environment.
        data = self._decode_payload(signed_payload, NotificationPayload).data
        if data.signed_transaction_info is None:
            return None
        transaction = self.verify_proof(data.signed_transaction_info)
        if data.signed_renewal_info is None:
            return StoreNotification(transaction, renewal_status=None)
        renewal = self._decode_payload(data.signed_renewal_info, RenewalPayload)
        renewal_status = RenewalStatus(
            will_renew=renewal.auto_renew_status,
            grace_period_ends_at=renewal.grace_period_expires_date,
            signed_at=renewal.signed_date,
        )
        return StoreNotification(transaction, renewal_status)

    def _decode_payload(self, jws: str, payload_class: type[PayloadT]) -> PayloadT:
        claims = verify_signed_data(jws, root_certificate=self._root_certificate)
        try:
            return payload_class.model_validate(claims)
        except ValidationError as error:
            detail = error.errors()[0]
            raise ApiError(
                ErrorCode.INVALID_PURCHASE_PROOF, f"claim {detail['loc'][0]}: {detail['msg']}"
            ) from error
