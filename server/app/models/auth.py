"""Short-lived sign-in state. E-mail and client addresses are stored only as keyed hashes."""

from datetime import datetime

from sqlmodel import Field, SQLModel


class LoginCode(SQLModel, table=True):
    """The one valid code of an e-mail address."""

    __tablename__ = "login_code"

    email_hash: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int = 0
    expires_at: datetime


class RateCounter(SQLModel, table=True):
    """The number of events of one subject in the window that ends at `expires_at`."""

    __tablename__ = "rate_counter"

    subject_hash: str = Field(primary_key=True)
    event_count: int
    expires_at: datetime
