"""The declarative base and the column types that every table uses."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated, Any

from sqlalchemy import Dialect, Double, Enum, MetaData, String, TypeDecorator
from sqlalchemy.dialects import mysql
from sqlalchemy.orm import DeclarativeBase, mapped_column

from gantry.core.limits import MAX_CATEGORY_LENGTH, MAX_ID_LENGTH, MAX_NAME_LENGTH

# Some servers default to utf8mb3, which cannot store emoji. This collation exists in both MySQL and MariaDB.
TABLE_OPTIONS: dict[str, Any] = {
    "mysql_engine": "InnoDB",
    "mysql_charset": "utf8mb4",
    "mysql_collate": "utf8mb4_unicode_520_ci",
}
MAX_ENUM_VALUE_LENGTH = 32


class UtcDateTime(TypeDecorator[datetime]):
    """DATETIME(6) in UTC. The driver alone would drop a value's offset without converting it.

    Values that are read get their zone from `parse_utc_datetime`, which `Database` gives to the driver.
    """

    impl = mysql.DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC)


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


ID_TYPE = String(MAX_ID_LENGTH, collation="utf8mb4_bin")
IdColumn = Annotated[str, mapped_column(ID_TYPE)]
NameColumn = Annotated[str, mapped_column(String(MAX_NAME_LENGTH))]
CategoryColumn = Annotated[str, mapped_column(String(MAX_CATEGORY_LENGTH, collation="utf8mb4_bin"))]


class Base(DeclarativeBase):
    """A model that sets its own `__table_args__` must end them with `TABLE_OPTIONS`."""

    __table_args__: Any = TABLE_OPTIONS

    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        datetime: UtcDateTime,
        float: Double(asdecimal=False),
        StrEnum: Enum(StrEnum, native_enum=False, length=MAX_ENUM_VALUE_LENGTH, values_callable=list_enum_values),
    }
