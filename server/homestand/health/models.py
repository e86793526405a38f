from datetime import datetime

from sqlmodel import Field, SQLModel


class WorkerHeartbeat(SQLModel, table=True):
    """The table has one row."""

    __tablename__ = "worker_heartbeat"

    id: int = Field(default=1, primary_key=True)
    recorded_at: datetime
