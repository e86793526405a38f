from homestand.moderation.content import Target
from homestand.moderation.models import ReportReason


class ReportRequest(Target):
    reason: ReportReason
