"""Importing this package registers every table with `SQLModel.metadata`."""

from app.models import company, inspection, media, member, property, report, sync, task

__all__ = ["company", "inspection", "media", "member", "property", "report", "sync", "task"]
