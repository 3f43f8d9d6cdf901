"""What a viewer token can read: one version's page, PDF and images."""

from uuid import UUID

from sqlalchemy import any_
from sqlmodel import col, select

from app.errors import ApiError, ErrorCode
from app.models.enums import Rendition
from app.models.media import Media
from app.models.report import MonthlyReport, ReportVersion
from app.resources import Resources
from app.schemas.base import remove_unstorable_characters
from app.schemas.report_data import ReportData
from app.services.images import get_image_format
from app.services.media import get_object_key
from app.services.reports import geometry
from app.services.reports.labels import ReportLabels
from app.services.reports.trend_plot import plot_trend
from app.services.templating import render_template

IS_CURRENT_VERSION = col(MonthlyReport.version_id) == ReportVersion.id


def find_version(resources: Resources, token: str) -> ReportVersion | None:
    """None if the token is unknown or revoked, or its version is not built yet."""
    statement = (
        select(ReportVersion)
        .join(MonthlyReport, IS_CURRENT_VERSION)
        .where(MonthlyReport.viewer_token == remove_unstorable_characters(token))
    )
    with resources.begin_transaction() as session:
        version = session.exec(statement).first()
    return version if version is not None and version.snapshot else None


def render_viewer_page(version: ReportVersion, token: str) -> str:
    data = ReportData.model_validate(version.snapshot)
    locale = data.letterhead.locale
    return render_template(
        "viewer/report.html",
        locale,
        data=data,
        labels=ReportLabels(locale),
        geometry=geometry,
        plot_trend=plot_trend,
        token=token,
    )


def load_image(
    resources: Resources, token: str, key: UUID, rendition: Rendition
) -> tuple[bytes, str]:
    """Return the content and its type. The server passes it on, so no address expires."""
    statement = select(Media).where(
        Media.id == key,
        MonthlyReport.viewer_token == remove_unstorable_characters(token),
        IS_CURRENT_VERSION,
        Media.id == any_(col(ReportVersion.image_keys)),
    )
    with resources.begin_transaction() as session:
        media = session.exec(statement).first()
    if media is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"image {key} is not part of this report")
    content = resources.media_store.get_object(get_object_key(media, rendition))
    return content, f"image/{get_image_format(media.kind)}"
