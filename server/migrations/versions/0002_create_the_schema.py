"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "city",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("tz", sa.Text(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_city")),
    )
    op.create_table(
        "email_verification",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "sign_in",
                "account_deletion",
                name="verificationpurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_verification")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_email_verification_token_hash")),
    )
    op.create_index(
        op.f("ix_email_verification_email"), "email_verification", ["email"], unique=False
    )
    op.create_index(
        op.f("ix_email_verification_expires_at"), "email_verification", ["expires_at"], unique=False
    )
    op.create_table(
        "genre",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_genre")),
        sa.UniqueConstraint("slug", name=op.f("uq_genre_slug")),
    )
    op.create_table(
        "pending_task",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("arguments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("republish_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_task")),
    )
    op.create_index(
        op.f("ix_pending_task_republish_at"), "pending_task", ["republish_at"], unique=False
    )
    op.create_table(
        "used_apple_nonce",
        sa.Column("nonce_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("nonce_hash", name=op.f("pk_used_apple_nonce")),
    )
    op.create_index(
        op.f("ix_used_apple_nonce_expires_at"), "used_apple_nonce", ["expires_at"], unique=False
    )
    op.create_table(
        "app_user",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("apple_subject", sa.Text(), nullable=True),
        sa.Column("apple_refresh_token", sa.Text(), nullable=True),
        sa.Column("apple_client_id", sa.Text(), nullable=True),
        sa.Column("calendar_token", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("home_city_id", sa.Uuid(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("roles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("genre_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("terms_accepted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("onboarded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["home_city_id"],
            ["city.id"],
            name=op.f("fk_app_user_home_city_id"),
            ondelete="RESTRICT",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_app_user")),
        sa.UniqueConstraint("apple_subject", name=op.f("uq_app_user_apple_subject")),
        sa.UniqueConstraint("calendar_token", name=op.f("uq_app_user_calendar_token")),
        sa.UniqueConstraint("email", name=op.f("uq_app_user_email")),
    )
    op.create_table(
        "city_name",
        sa.Column("search_name", sa.Text(collation="C"), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["city_id"], ["city.id"], name=op.f("fk_city_name_city_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("search_name", "city_id", name=op.f("pk_city_name")),
    )
    op.create_table(
        "place",
        sa.Column("geoname_id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["city_id"], ["city.id"], name=op.f("fk_place_city_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("geoname_id", name=op.f("pk_place")),
    )
    op.create_table(
        "block",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_user_id", sa.Uuid(), nullable=False),
        sa.Column("public_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "clip",
                "dj",
                "event",
                "brand",
                name="reporttargettype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_user_id"],
            ["app_user.id"],
            name=op.f("fk_block_blocked_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_block_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "blocked_user_id", name=op.f("pk_block")),
    )
    op.create_index(op.f("ix_block_blocked_user_id"), "block", ["blocked_user_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "flyer",
                "photo",
                "logo",
                "clip",
                "track",
                "evidence",
                name="mediakind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["app_user.id"], name=op.f("fk_media_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_created_at"), "media", ["created_at"], unique=False)
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_table(
        "moderation_action",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "approve_claim",
                "reject_claim",
                "revoke_claim",
                "dismiss_reports",
                "remove_content",
                "restore_content",
                "suspend_account",
                "reinstate_account",
                "merge_djs",
                "dismiss_duplicate",
                name="actionkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "target_type",
            sa.Enum(
                "clip",
                "dj",
                "event",
                "brand",
                name="reporttargettype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("target_name", sa.Text(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("undone_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["app_user.id"],
            name=op.f("fk_moderation_action_account_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"],
            ["app_user.id"],
            name=op.f("fk_moderation_action_moderator_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_action")),
    )
    op.create_index(
        op.f("ix_moderation_action_account_id"), "moderation_action", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_moderation_action_created_at_id"),
        "moderation_action",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_action_moderator_id"),
        "moderation_action",
        ["moderator_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_action_target_id"), "moderation_action", ["target_id"], unique=False
    )
    op.create_table(
        "notification",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("cause_key", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "new_event",
                "event_cancelled",
                "event_reinstated",
                "event_moved",
                "set_times_changed",
                "slot_added",
                "slot_requested",
                "slot_confirmed",
                "slot_rejected",
                "slot_declined",
                "claim_approved",
                "claim_rejected",
                "clip_live",
                "clip_failed",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("segments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_digest_pending", sa.Boolean(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("dj_id", sa.Uuid(), nullable=True),
        sa.Column("brand_id", sa.Uuid(), nullable=True),
        sa.Column("claim_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_notification_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification")),
        sa.UniqueConstraint("user_id", "cause_key", name=op.f("uq_notification_user_id_cause_key")),
    )
    op.create_index("ix_notification_created_at", "notification", ["created_at"], unique=False)
    op.create_index(
        "ix_notification_digest",
        "notification",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("is_digest_pending"),
    )
    op.create_index(
        "ix_notification_unread",
        "notification",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notification_user_id_created_at_id"),
        "notification",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "notification_preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("new_events", sa.Boolean(), nullable=False),
        sa.Column("saved_event_changes", sa.Boolean(), nullable=False),
        sa.Column("lineup_changes", sa.Boolean(), nullable=False),
        sa.Column("claim_results", sa.Boolean(), nullable=False),
        sa.Column("clip_results", sa.Boolean(), nullable=False),
        sa.Column("update_emails", sa.Boolean(), nullable=False),
        sa.Column("digest_emails", sa.Boolean(), nullable=False),
        sa.Column("unsubscribe_token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["app_user.id"],
            name=op.f("fk_notification_preferences_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_notification_preferences")),
        sa.UniqueConstraint(
            "unsubscribe_token", name=op.f("uq_notification_preferences_unsubscribe_token")
        ),
    )
    op.create_table(
        "report",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "target_type",
            sa.Enum(
                "clip",
                "dj",
                "event",
                "brand",
                name="reporttargettype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "abuse",
                "explicit",
                "impersonation",
                "copyright",
                "incorrect",
                "duplicate",
                "other",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_report_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report")),
    )
    op.create_index(op.f("ix_report_user_id"), "report", ["user_id"], unique=False)
    op.create_index(
        "uq_report_open",
        "report",
        ["target_id", "target_type", "user_id"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "user_session",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_user_session_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_user_session")),
    )
    op.create_index(
        op.f("ix_user_session_expires_at"), "user_session", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_user_session_user_id"), "user_session", ["user_id"], unique=False)
    op.create_table(
        "venue",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "(lat IS NULL) = (lng IS NULL)", name=op.f("ck_venue_complete_position")
        ),
        sa.ForeignKeyConstraint(
            ["city_id"], ["city.id"], name=op.f("fk_venue_city_id"), ondelete="RESTRICT"
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["app_user.id"], name=op.f("fk_venue_created_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venue")),
    )
    op.create_index(op.f("ix_venue_city_id"), "venue", ["city_id"], unique=False)
    op.create_index(op.f("ix_venue_created_by"), "venue", ["created_by"], unique=False)
    op.create_index(
        "ix_venue_search_name_trigram",
        "venue",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "brand",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "label", "collective", "series", name="brandkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("logo_media_id", sa.Uuid(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("follower_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["logo_media_id"],
            ["media.id"],
            name=op.f("fk_brand_logo_media_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["app_user.id"], name=op.f("fk_brand_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brand")),
    )
    op.create_index(op.f("ix_brand_logo_media_id"), "brand", ["logo_media_id"], unique=False)
    op.create_index(op.f("ix_brand_owner_id"), "brand", ["owner_id"], unique=False)
    op.create_index(
        "ix_brand_rank",
        "brand",
        [sa.literal_column("follower_count DESC"), "id"],
        unique=False,
        postgresql_include=["search_name", "owner_id", "removed_at"],
    )
    op.create_index(
        "ix_brand_search_name_trigram",
        "brand",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "dj",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("search_aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("join_lines(array_prepend(search_name, search_aliases))", persisted=True),
            nullable=False,
        ),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("photo_media_id", sa.Uuid(), nullable=True),
        sa.Column("genre_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("claimed_by", sa.Uuid(), nullable=True),
        sa.Column("music_artist_ref", sa.Text(), nullable=True),
        sa.Column("follower_count", sa.Integer(), nullable=False),
        sa.Column("draft_owner_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["claimed_by"], ["app_user.id"], name=op.f("fk_dj_claimed_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["draft_owner_id"],
            ["app_user.id"],
            name=op.f("fk_dj_draft_owner_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["photo_media_id"], ["media.id"], name=op.f("fk_dj_photo_media_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dj")),
    )
    op.create_index(op.f("ix_dj_claimed_by"), "dj", ["claimed_by"], unique=True)
    op.create_index(op.f("ix_dj_draft_owner_id"), "dj", ["draft_owner_id"], unique=False)
    op.create_index("ix_dj_genre_ids", "dj", ["genre_ids"], unique=False, postgresql_using="gin")
    op.create_index(op.f("ix_dj_photo_media_id"), "dj", ["photo_media_id"], unique=False)
    op.create_index(
        "ix_dj_rank",
        "dj",
        [sa.literal_column("follower_count DESC"), "id"],
        unique=False,
        postgresql_include=[
            "search_text",
            "genre_ids",
            "claimed_by",
            "draft_owner_id",
            "removed_at",
        ],
    )
    op.create_index(
        "ix_dj_removed",
        "dj",
        ["id"],
        unique=False,
        postgresql_where=sa.text("removed_at IS NOT NULL"),
    )
    op.create_index(
        "ix_dj_search_aliases", "dj", ["search_aliases"], unique=False, postgresql_using="gin"
    )
    op.create_index("ix_dj_search_name", "dj", ["search_name"], unique=False)
    op.create_index(
        "ix_dj_search_name_trigram",
        "dj",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_dj_search_text_trigram",
        "dj",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "brand_follow",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["target_id"], ["brand.id"], name=op.f("fk_brand_follow_target_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_brand_follow_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "target_id", name=op.f("pk_brand_follow")),
    )
    op.create_index(
        op.f("ix_brand_follow_target_id_user_id"),
        "brand_follow",
        ["target_id", "user_id"],
        unique=False,
    )
    op.create_table(
        "claim",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dj_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("code", "evidence", name="claimmethod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("evidence_url", sa.Text(), nullable=True),
        sa.Column("evidence_media_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "revoked",
                name="claimstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("decision_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["dj_id"], ["dj.id"], name=op.f("fk_claim_dj_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["evidence_media_id"],
            ["media.id"],
            name=op.f("fk_claim_evidence_media_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_claim_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_claim")),
    )
    op.create_index(op.f("ix_claim_dj_id"), "claim", ["dj_id"], unique=False)
    op.create_index(
        "ix_claim_evidence_age",
        "claim",
        ["decided_at"],
        unique=False,
        postgresql_where=sa.text("evidence_media_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_claim_evidence_media_id"), "claim", ["evidence_media_id"], unique=False
    )
    op.create_index(op.f("ix_claim_user_id"), "claim", ["user_id"], unique=False)
    op.create_index(
        "uq_claim_approved",
        "claim",
        ["dj_id"],
        unique=True,
        postgresql_where=sa.text("state = 'approved'"),
    )
    op.create_index(
        "uq_claim_pending",
        "claim",
        ["dj_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_table(
        "claim_code",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("dj_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dj_id"], ["dj.id"], name=op.f("fk_claim_code_dj_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_claim_code_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "dj_id", name=op.f("pk_claim_code")),
    )
    op.create_index(op.f("ix_claim_code_dj_id"), "claim_code", ["dj_id"], unique=False)
    op.create_table(
        "dj_follow",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["target_id"], ["dj.id"], name=op.f("fk_dj_follow_target_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_dj_follow_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "target_id", name=op.f("pk_dj_follow")),
    )
    op.create_index(
        op.f("ix_dj_follow_target_id_user_id"), "dj_follow", ["target_id", "user_id"], unique=False
    )
    op.create_table(
        "dj_redirect",
        sa.Column("merged_dj_id", sa.Uuid(), nullable=False),
        sa.Column("dj_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dj_id"], ["dj.id"], name=op.f("fk_dj_redirect_dj_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("merged_dj_id", name=op.f("pk_dj_redirect")),
    )
    op.create_index(op.f("ix_dj_redirect_dj_id"), "dj_redirect", ["dj_id"], unique=False)
    op.create_table(
        "duplicate_check",
        sa.Column("dj_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dj_id"], ["dj.id"], name=op.f("fk_duplicate_check_dj_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("dj_id", name=op.f("pk_duplicate_check")),
    )
    op.create_table(
        "duplicate_pair",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("first_dj_id", sa.Uuid(), nullable=False),
        sa.Column("second_dj_id", sa.Uuid(), nullable=False),
        sa.Column(
            "basis",
            sa.Enum(
                "same_name",
                "similar_name",
                "same_event",
                "flagged_by_owner",
                name="duplicatebasis",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dismissed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("first_dj_id < second_dj_id", name=op.f("ck_duplicate_pair_order")),
        sa.ForeignKeyConstraint(
            ["first_dj_id"],
            ["dj.id"],
            name=op.f("fk_duplicate_pair_first_dj_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["second_dj_id"],
            ["dj.id"],
            name=op.f("fk_duplicate_pair_second_dj_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_duplicate_pair")),
        sa.UniqueConstraint(
            "first_dj_id", "second_dj_id", name=op.f("uq_duplicate_pair_first_dj_id_second_dj_id")
        ),
    )
    op.create_index(
        "ix_duplicate_pair_open",
        "duplicate_pair",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("dismissed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_duplicate_pair_second_dj_id"), "duplicate_pair", ["second_dj_id"], unique=False
    )
    op.create_table(
        "event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("price_text", sa.Text(), nullable=True),
        sa.Column("minimum_age", sa.Integer(), nullable=True),
        sa.Column("flyer_media_id", sa.Uuid(), nullable=True),
        sa.Column("ticket_url", sa.Text(), nullable=True),
        sa.Column("genre_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "published", "cancelled", name="eventstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("promoter", "dj", "import", name="eventsource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("ticket_click_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("night_date", sa.Date(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("is_start_time_known", sa.Boolean(), nullable=False),
        sa.Column("is_end_estimated", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "ends_at > starts_at AND ends_at - starts_at <= interval '24 hours'",
            name=op.f("ck_event_duration"),
        ),
        sa.ForeignKeyConstraint(
            ["brand_id"], ["brand.id"], name=op.f("fk_event_brand_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["city_id"], ["city.id"], name=op.f("fk_event_city_id"), ondelete="RESTRICT"
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["app_user.id"], name=op.f("fk_event_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["flyer_media_id"],
            ["media.id"],
            name=op.f("fk_event_flyer_media_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venue.id"], name=op.f("fk_event_venue_id"), ondelete="RESTRICT"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_event")),
        sa.UniqueConstraint("id", "ends_at", name=op.f("uq_event_id_ends_at")),
    )
    op.create_index(
        op.f("ix_event_brand_id_starts_at_id"),
        "event",
        ["brand_id", "starts_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_event_city_night",
        "event",
        ["city_id", "night_date"],
        unique=False,
        postgresql_where=sa.text("status = 'published'"),
    )
    op.create_index(
        "ix_event_city_start",
        "event",
        ["city_id", "starts_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'published'"),
    )
    op.create_index(
        op.f("ix_event_created_by_starts_at_id"),
        "event",
        ["created_by", "starts_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_event_flyer_media_id"), "event", ["flyer_media_id"], unique=False)
    op.create_index(
        "ix_event_owner_draft",
        "event",
        ["created_by", "starts_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'draft'"),
    )
    op.create_index(
        "ix_event_search_name_trigram",
        "event",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
        postgresql_where=sa.text("NOT is_archived"),
    )
    op.create_index(
        "ix_event_unarchived_start",
        "event",
        ["starts_at", "id"],
        unique=False,
        postgresql_where=sa.text("NOT is_archived"),
    )
    op.create_index(
        op.f("ix_event_venue_id_starts_at_id"),
        "event",
        ["venue_id", "starts_at", "id"],
        unique=False,
    )
    op.create_table(
        "linked_source",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dj_id", sa.Uuid(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("file_name", sa.Text(), nullable=True),
        sa.Column("file_content", sa.LargeBinary(), nullable=True),
        sa.Column("is_own_schedule", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "ok", "failing", name="sourcestate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("is_syncing", sa.Boolean(), nullable=False),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failing_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("error_message", sa.Text(), nullable=True),
        sa.Column("is_unsupported", sa.Boolean(), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("etag", sa.Text(), nullable=True),
        sa.Column("last_modified", sa.Text(), nullable=True),
        sa.Column("event_count", sa.Integer(), nullable=False),
        sa.Column("skipped_count", sa.Integer(), nullable=False),
        sa.Column("skipped_items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.CheckConstraint(
            "(url IS NULL) <> (file_name IS NULL)", name=op.f("ck_linked_source_url_or_file")
        ),
        sa.ForeignKeyConstraint(
            ["dj_id"], ["dj.id"], name=op.f("fk_linked_source_dj_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_linked_source")),
    )
    op.create_index(op.f("ix_linked_source_dj_id"), "linked_source", ["dj_id"], unique=False)
    op.create_table(
        "mix",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dj_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["dj_id"], ["dj.id"], name=op.f("fk_mix_dj_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mix")),
    )
    op.create_index(op.f("ix_mix_dj_id"), "mix", ["dj_id"], unique=False)
    op.create_table(
        "track",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dj_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["dj_id"], ["dj.id"], name=op.f("fk_track_dj_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_track_media_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_track")),
    )
    op.create_index(op.f("ix_track_dj_id"), "track", ["dj_id"], unique=False)
    op.create_index(op.f("ix_track_media_id"), "track", ["media_id"], unique=True)
    op.create_table(
        "withheld_content",
        sa.Column("archive_dj_id", sa.Uuid(), nullable=False),
        sa.Column("dj_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["archive_dj_id"],
            ["dj.id"],
            name=op.f("fk_withheld_content_archive_dj_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["dj_id"], ["dj.id"], name=op.f("fk_withheld_content_dj_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["app_user.id"],
            name=op.f("fk_withheld_content_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("archive_dj_id", name=op.f("pk_withheld_content")),
    )
    op.create_index(op.f("ix_withheld_content_dj_id"), "withheld_content", ["dj_id"], unique=False)
    op.create_index(
        op.f("ix_withheld_content_user_id"), "withheld_content", ["user_id"], unique=False
    )
    op.create_table(
        "clip",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dj_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "processing",
                "live",
                "failed",
                "removed",
                name="clipstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("char_length(caption) <= 200", name=op.f("ck_clip_caption_length")),
        sa.CheckConstraint("duration_sec BETWEEN 0 AND 60", name=op.f("ck_clip_duration")),
        sa.ForeignKeyConstraint(
            ["dj_id"], ["dj.id"], name=op.f("fk_clip_dj_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["event.id"], name=op.f("fk_clip_event_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_clip_media_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clip")),
    )
    op.create_index(
        op.f("ix_clip_dj_id_posted_at_id"), "clip", ["dj_id", "posted_at", "id"], unique=False
    )
    op.create_index(op.f("ix_clip_event_id"), "clip", ["event_id"], unique=False)
    op.create_index(
        "ix_clip_live",
        "clip",
        ["dj_id", "posted_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'live'"),
    )
    op.create_index(op.f("ix_clip_media_id"), "clip", ["media_id"], unique=True)
    op.create_table(
        "import_record",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("is_primary", sa.Boolean(), nullable=False),
        sa.Column("dj_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["event.id"], name=op.f("fk_import_record_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["source_id"],
            ["linked_source.id"],
            name=op.f("fk_import_record_source_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_record")),
        sa.UniqueConstraint("key", name=op.f("uq_import_record_key")),
    )
    op.create_index(op.f("ix_import_record_event_id"), "import_record", ["event_id"], unique=False)
    op.create_index(
        op.f("ix_import_record_source_id"), "import_record", ["source_id"], unique=False
    )
    op.create_table(
        "lineup_slot",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("event_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dj_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "confirmed",
                "requested",
                "rejected",
                "declined",
                name="slotstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("set_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("set_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("room", sa.Text(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("b2b_group", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["dj_id"], ["dj.id"], name=op.f("fk_lineup_slot_dj_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["event_id", "event_ends_at"],
            ["event.id", "event.ends_at"],
            name=op.f("fk_lineup_slot_event_id"),
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lineup_slot")),
    )
    op.create_index(
        op.f("ix_lineup_slot_dj_id_event_ends_at_event_id"),
        "lineup_slot",
        ["dj_id", "event_ends_at", "event_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_lineup_slot_event_id_dj_id"), "lineup_slot", ["event_id", "dj_id"], unique=False
    )
    op.create_table(
        "saved_event",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["event.id"], name=op.f("fk_saved_event_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_saved_event_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "event_id", name=op.f("pk_saved_event")),
    )
    op.create_index(
        op.f("ix_saved_event_event_id_user_id"),
        "saved_event",
        ["event_id", "user_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_saved_event_event_id_user_id"), table_name="saved_event")
    op.drop_table("saved_event")
    op.drop_index(op.f("ix_lineup_slot_event_id_dj_id"), table_name="lineup_slot")
    op.drop_index(op.f("ix_lineup_slot_dj_id_event_ends_at_event_id"), table_name="lineup_slot")
    op.drop_table("lineup_slot")
    op.drop_index(op.f("ix_import_record_source_id"), table_name="import_record")
    op.drop_index(op.f("ix_import_record_event_id"), table_name="import_record")
    op.drop_table("import_record")
    op.drop_index(op.f("ix_clip_media_id"), table_name="clip")
    op.drop_index("ix_clip_live", table_name="clip", postgresql_where=sa.text("status = 'live'"))
    op.drop_index(op.f("ix_clip_event_id"), table_name="clip")
    op.drop_index(op.f("ix_clip_dj_id_posted_at_id"), table_name="clip")
    op.drop_table("clip")
    op.drop_index(op.f("ix_withheld_content_user_id"), table_name="withheld_content")
    op.drop_index(op.f("ix_withheld_content_dj_id"), table_name="withheld_content")
    op.drop_table("withheld_content")
    op.drop_index(op.f("ix_track_media_id"), table_name="track")
    op.drop_index(op.f("ix_track_dj_id"), table_name="track")
    op.drop_table("track")
    op.drop_index(op.f("ix_mix_dj_id"), table_name="mix")
    op.drop_table("mix")
    op.drop_index(op.f("ix_linked_source_dj_id"), table_name="linked_source")
    op.drop_table("linked_source")
    op.drop_index(op.f("ix_event_venue_id_starts_at_id"), table_name="event")
    op.drop_index(
        "ix_event_unarchived_start", table_name="event", postgresql_where=sa.text("NOT is_archived")
    )
    op.drop_index(
        "ix_event_search_name_trigram",
        table_name="event",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
        postgresql_where=sa.text("NOT is_archived"),
    )
    op.drop_index(
        "ix_event_owner_draft", table_name="event", postgresql_where=sa.text("status = 'draft'")
    )
    op.drop_index(op.f("ix_event_flyer_media_id"), table_name="event")
    op.drop_index(op.f("ix_event_created_by_starts_at_id"), table_name="event")
    op.drop_index(
        "ix_event_city_start", table_name="event", postgresql_where=sa.text("status = 'published'")
    )
    op.drop_index(
        "ix_event_city_night", table_name="event", postgresql_where=sa.text("status = 'published'")
    )
    op.drop_index(op.f("ix_event_brand_id_starts_at_id"), table_name="event")
    op.drop_table("event")
    op.drop_index(op.f("ix_duplicate_pair_second_dj_id"), table_name="duplicate_pair")
    op.drop_index(
        "ix_duplicate_pair_open",
        table_name="duplicate_pair",
        postgresql_where=sa.text("dismissed_at IS NULL"),
    )
    op.drop_table("duplicate_pair")
    op.drop_table("duplicate_check")
    op.drop_index(op.f("ix_dj_redirect_dj_id"), table_name="dj_redirect")
    op.drop_table("dj_redirect")
    op.drop_index(op.f("ix_dj_follow_target_id_user_id"), table_name="dj_follow")
    op.drop_table("dj_follow")
    op.drop_index(op.f("ix_claim_code_dj_id"), table_name="claim_code")
    op.drop_table("claim_code")
    op.drop_index(
        "uq_claim_pending", table_name="claim", postgresql_where=sa.text("state = 'pending'")
    )
    op.drop_index(
        "uq_claim_approved", table_name="claim", postgresql_where=sa.text("state = 'approved'")
    )
    op.drop_index(op.f("ix_claim_user_id"), table_name="claim")
    op.drop_index(op.f("ix_claim_evidence_media_id"), table_name="claim")
    op.drop_index(
        "ix_claim_evidence_age",
        table_name="claim",
        postgresql_where=sa.text("evidence_media_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_claim_dj_id"), table_name="claim")
    op.drop_table("claim")
    op.drop_index(op.f("ix_brand_follow_target_id_user_id"), table_name="brand_follow")
    op.drop_table("brand_follow")
    op.drop_index(
        "ix_dj_search_text_trigram",
        table_name="dj",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(
        "ix_dj_search_name_trigram",
        table_name="dj",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index("ix_dj_search_name", table_name="dj")
    op.drop_index("ix_dj_search_aliases", table_name="dj", postgresql_using="gin")
    op.drop_index(
        "ix_dj_removed", table_name="dj", postgresql_where=sa.text("removed_at IS NOT NULL")
    )
    op.drop_index(
        "ix_dj_rank",
        table_name="dj",
        postgresql_include=[
            "search_text",
            "genre_ids",
            "claimed_by",
            "draft_owner_id",
            "removed_at",
        ],
    )
    op.drop_index(op.f("ix_dj_photo_media_id"), table_name="dj")
    op.drop_index("ix_dj_genre_ids", table_name="dj", postgresql_using="gin")
    op.drop_index(op.f("ix_dj_draft_owner_id"), table_name="dj")
    op.drop_index(op.f("ix_dj_claimed_by"), table_name="dj")
    op.drop_table("dj")
    op.drop_index(
        "ix_brand_search_name_trigram",
        table_name="brand",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(
        "ix_brand_rank",
        table_name="brand",
        postgresql_include=["search_name", "owner_id", "removed_at"],
    )
    op.drop_index(op.f("ix_brand_owner_id"), table_name="brand")
    op.drop_index(op.f("ix_brand_logo_media_id"), table_name="brand")
    op.drop_table("brand")
    op.drop_index(
        "ix_venue_search_name_trigram",
        table_name="venue",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(op.f("ix_venue_created_by"), table_name="venue")
    op.drop_index(op.f("ix_venue_city_id"), table_name="venue")
    op.drop_table("venue")
    op.drop_index(op.f("ix_user_session_user_id"), table_name="user_session")
    op.drop_index(op.f("ix_user_session_expires_at"), table_name="user_session")
    op.drop_table("user_session")
    op.drop_index(
        "uq_report_open", table_name="report", postgresql_where=sa.text("resolved_at IS NULL")
    )
    op.drop_index(op.f("ix_report_user_id"), table_name="report")
    op.drop_table("report")
    op.drop_table("notification_preferences")
    op.drop_index(op.f("ix_notification_user_id_created_at_id"), table_name="notification")
    op.drop_index(
        "ix_notification_unread",
        table_name="notification",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(
        "ix_notification_digest",
        table_name="notification",
        postgresql_where=sa.text("is_digest_pending"),
    )
    op.drop_index("ix_notification_created_at", table_name="notification")
    op.drop_table("notification")
    op.drop_index(op.f("ix_moderation_action_target_id"), table_name="moderation_action")
    op.drop_index(op.f("ix_moderation_action_moderator_id"), table_name="moderation_action")
    op.drop_index(op.f("ix_moderation_action_created_at_id"), table_name="moderation_action")
    op.drop_index(op.f("ix_moderation_action_account_id"), table_name="moderation_action")
    op.drop_table("moderation_action")
    op.drop_index(op.f("ix_media_owner_id"), table_name="media")
    op.drop_index(op.f("ix_media_created_at"), table_name="media")
    op.drop_table("media")
    op.drop_index(op.f("ix_block_blocked_user_id"), table_name="block")
    op.drop_table("block")
    op.drop_table("place")
    op.drop_table("city_name")
    op.drop_table("app_user")
    op.drop_index(op.f("ix_used_apple_nonce_expires_at"), table_name="used_apple_nonce")
    op.drop_table("used_apple_nonce")
    op.drop_index(op.f("ix_pending_task_republish_at"), table_name="pending_task")
    op.drop_table("pending_task")
    op.drop_table("genre")
    op.drop_index(op.f("ix_email_verification_expires_at"), table_name="email_verification")
    op.drop_index(op.f("ix_email_verification_email"), table_name="email_verification")
    op.drop_table("email_verification")
    op.drop_table("city")
