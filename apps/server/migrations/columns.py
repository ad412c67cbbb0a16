"""The column types of the migrations. They repeat the models' types so that a changed model cannot alter the past."""

from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects import mysql

ID = sa.String(128, collation="utf8mb4_bin")
NAME = sa.String(255)
CATEGORY = sa.String(64, collation="utf8mb4_bin")
ENUM = sa.String(32)
TIMESTAMP = mysql.DATETIME(fsp=6)
TABLE_OPTIONS: dict[str, Any] = {
    "mysql_engine": "InnoDB",
    "mysql_charset": "utf8mb4",
    "mysql_collate": "utf8mb4_unicode_520_ci",
}
