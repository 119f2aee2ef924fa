"""Create the cache, feed status and quota tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "cache_entries",
        sa.Column("feed", sa.Text, primary_key=True),
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("payload", sa.Text),
        sa.Column("fetched_at", sa.DateTime(timezone=True)),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True)),
        sa.Column("retry_at", sa.DateTime(timezone=True)),
    )
    op.create_table(
        "feed_statuses",
        sa.Column("feed", sa.Text, primary_key=True),
        sa.Column("fetched_at", sa.DateTime(timezone=True)),
        sa.Column("failing_since", sa.DateTime(timezone=True)),
        sa.Column("retry_at", sa.DateTime(timezone=True)),
        sa.Column("error_message", sa.Text),
        sa.Column("invalid_response_url", sa.Text),
        sa.Column("is_failure_reported", sa.Boolean, nullable=False),
    )
    op.create_table(
        "quota_counters",
        sa.Column("window_seconds", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("window_index", sa.Integer, nullable=False),
        sa.Column("call_count", sa.Integer, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("quota_counters")
    op.drop_table("feed_statuses")
    op.drop_table("cache_entries")
