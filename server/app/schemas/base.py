"""The base model and the field types that state the API's input limits."""

from typing import Annotated, Any, ClassVar

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 120
MAX_LABEL_LENGTH = 200
MAX_NOTE_LENGTH = 2000
MAX_PHOTO_COUNT = 5
MAX_POINTS_PER_AREA = 500


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class PatchModel(ApiModel):
    """A partial update. Null clears a field in `nullable_fields` and is ignored elsewhere."""

    nullable_fields: ClassVar[frozenset[str]] = frozenset()

    def get_changes(self) -> dict[str, Any]:
        return {
            name: value
            for name, value in self.model_dump(exclude_unset=True, by_alias=False).items()
            if value is not None or name in self.nullable_fields
        }


def remove_unstorable_characters(value: object) -> object:
    """Drop NUL and unpaired surrogates (a truncated emoji), which PostgreSQL refuses."""
    if isinstance(value, str):
        return value.encode(errors="ignore").decode().replace("\0", "")
    return value


def normalize_email(email: str) -> str:
    """A mail header would decode "=?...?=" into another address, or into a line break."""
    if "=?" in email:
        raise ValueError('an e-mail address must not contain "=?"')
    return email.lower()


Storable = BeforeValidator(remove_unstorable_characters)

Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    Storable,
]
Label = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_LABEL_LENGTH),
    Storable,
]
Note = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NOTE_LENGTH),
    Storable,
]
Month = Annotated[str, StringConstraints(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")]
EmailAddress = Annotated[EmailStr, AfterValidator(normalize_email), Storable]
Pin = Annotated[str, StringConstraints(pattern=r"^[0-9]{4,6}$")]
