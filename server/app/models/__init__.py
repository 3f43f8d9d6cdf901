"""Importing this package registers every table with `SQLModel.metadata`."""

from app.models import auth, company, inspection, media, member, property, report, sync, task

__all__ = ["auth", "company", "inspection", "media", "member", "property", "report", "sync", "task"]
