from datetime import datetime
from uuid import UUID

from sqlmodel import CheckConstraint, Field, SQLModel


class Block(SQLModel, table=True):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("user_id <> blocked_user_id", name="ck_blocks_other_user"),)

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    blocked_user_id: UUID = Field(
        primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True
    )
    created_at: datetime
