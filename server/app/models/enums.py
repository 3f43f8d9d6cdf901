from enum import StrEnum


class Locale(StrEnum):
    DE = "de"
    EN = "en"


class CompanyStatus(StrEnum):
    TRIAL = "trial"
    ACTIVE = "active"
    EXPIRED = "expired"


class Role(StrEnum):
    ADMIN = "admin"
    SITE_MANAGER = "siteManager"
    FOREMAN = "foreman"


MANAGER_ROLES = (Role.ADMIN, Role.SITE_MANAGER)


class AreaKind(StrEnum):
    OFFICE = "office"
    RESTROOM = "restroom"
    STAIRWELL = "stairwell"
    KITCHEN = "kitchen"
    OTHER = "other"


class InspectionStatus(StrEnum):
    IN_PROGRESS = "inProgress"
    COMPLETED = "completed"


class RatingResult(StrEnum):
    OK = "ok"
    DEFICIENT = "deficient"


class TaskStatus(StrEnum):
    OPEN = "open"
    IN_REVIEW = "inReview"
    RETURNED = "returned"
    APPROVED = "approved"


class TaskEventKind(StrEnum):
    ASSIGNED = "assigned"
    REPORTED = "reported"
    RETURNED = "returned"
    APPROVED = "approved"


class MediaKind(StrEnum):
    PHOTO = "photo"
    SIGNATURE = "signature"
    LOGO = "logo"


class Rendition(StrEnum):
    FULL = "full"
    REPORT = "report"
    THUMBNAIL = "thumbnail"


class ReportStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class ReportFailure(StrEnum):
    NO_RECIPIENTS = "noRecipients"
    SEND_FAILED = "sendFailed"
    BUILD_FAILED = "buildFailed"
