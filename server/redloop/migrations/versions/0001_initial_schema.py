"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("email_footer", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("logo_png", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("queued", "running", "succeeded", "failed", name="jobstatus"),
            nullable=False,
        ),
        sa.Column("attempt", sa.Integer(), nullable=False),
        sa.Column(
            "lease_renewed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("error_detail", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_index(
        op.f("ix_jobs_status_lease_renewed_at"),
        "jobs",
        ["status", "lease_renewed_at"],
        unique=False,
    )
    op.create_index(op.f("ix_jobs_subject_id"), "jobs", ["subject_id"], unique=False)
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("role", sa.Enum("tech", "lead", "pm", "admin", name="userrole"), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("is_disabled", sa.Boolean(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_users_lowercase_email")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_users_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(op.f("ix_users_company_id"), "users", ["company_id"], unique=False)
    op.create_index(op.f("ix_users_email"), "users", ["email"], unique=False)
    op.create_index("uq_users_email", "users", [sa.literal_column("lower(email)")], unique=True)
    op.create_table(
        "wiki_articles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body_markdown", sa.Text(), nullable=False),
        sa.Column("body_html", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "setweight(to_tsvector('english', regexp_replace(title, '[[:punct:]]', ' ', 'g')), 'A') || setweight(to_tsvector('simple', regexp_replace(title, '[[:punct:]]', ' ', 'g')), 'A') || setweight(to_tsvector('english', regexp_replace(body_markdown, '[[:punct:]]', ' ', 'g')), 'D') || setweight(to_tsvector('simple', regexp_replace(body_markdown, '[[:punct:]]', ' ', 'g')), 'D')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_wiki_articles_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wiki_articles")),
    )
    op.create_index(
        op.f("ix_wiki_articles_company_id"), "wiki_articles", ["company_id"], unique=False
    )
    op.create_index(
        op.f("ix_wiki_articles_search_vector"),
        "wiki_articles",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "applied_operations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_applied_operations_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "operation_id", name=op.f("pk_applied_operations")),
    )
    op.create_table(
        "authorization_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("redirect_uri", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_authorization_codes_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_authorization_codes")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_authorization_codes_code_hash")),
    )
    op.create_table(
        "company_memories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("standard", "ahj_note", name="memorykind"), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_company_memories_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_company_memories_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_company_memories")),
    )
    op.create_index(
        op.f("ix_company_memories_company_id"), "company_memories", ["company_id"], unique=False
    )
    op.create_table(
        "password_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_password_links_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_password_links")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_password_links_token_hash")),
    )
    op.create_index(op.f("ix_password_links_user_id"), "password_links", ["user_id"], unique=False)
    op.create_table(
        "projects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("site_city", sa.Text(), nullable=False),
        sa.Column("pm_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "contacts", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("details_version", sa.BigInteger(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_projects_company_id")
        ),
        sa.ForeignKeyConstraint(["pm_user_id"], ["users.id"], name=op.f("fk_projects_pm_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projects")),
    )
    op.create_index(op.f("ix_projects_company_id"), "projects", ["company_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_generation", sa.Integer(), nullable=False),
        sa.Column("tokens_issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("mode", sa.Enum("standard", "advanced", name="assistantmode"), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("sheet_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_conversations_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_conversations_project_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_conversations_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
    )
    op.create_index(
        op.f("ix_conversations_company_id"), "conversations", ["company_id"], unique=False
    )
    op.create_index(op.f("ix_conversations_user_id"), "conversations", ["user_id"], unique=False)
    op.create_table(
        "daily_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("weather", sa.Text(), nullable=False),
        sa.Column("crew_count", sa.Integer(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("crew_count >= 0", name=op.f("ck_daily_logs_crew_count")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_daily_logs_author_id")),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_daily_logs_project_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_daily_logs")),
    )
    op.create_index(
        op.f("ix_daily_logs_project_id_version"),
        "daily_logs",
        ["project_id", "version"],
        unique=False,
    )
    op.create_table(
        "device_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("locating", "ready", "failed", "saved", name="deviceimportstatus"),
            nullable=False,
        ),
        sa.Column(
            "devices", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "placements", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("sheet_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_device_imports_project_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_imports")),
    )
    op.create_table(
        "media_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("photo", "audio", name="mediakind"), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("byte_size", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_media_files_project_id")
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["users.id"], name=op.f("fk_media_files_uploader_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_files")),
    )
    op.create_index(
        op.f("ix_media_files_project_id_version"),
        "media_files",
        ["project_id", "version"],
        unique=False,
    )
    op.create_table(
        "plan_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("rendering", "ready", "failed", "published", name="planimportstatus"),
            nullable=False,
        ),
        sa.Column("failure_message", sa.Text(), nullable=True),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_plan_imports_project_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plan_imports")),
    )
    op.create_index(
        op.f("ix_plan_imports_project_id_version"),
        "plan_imports",
        ["project_id", "version"],
        unique=False,
    )
    op.create_table(
        "project_assignments",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_project_assignments_project_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_project_assignments_user_id")
        ),
        sa.PrimaryKeyConstraint("project_id", "user_id", name=op.f("pk_project_assignments")),
    )
    op.create_index(
        op.f("ix_project_assignments_user_id"), "project_assignments", ["user_id"], unique=False
    )
    op.create_table(
        "project_tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_project_tasks_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_project_tasks_project_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_project_tasks")),
    )
    op.create_index(
        op.f("ix_project_tasks_project_id_version"),
        "project_tasks",
        ["project_id", "version"],
        unique=False,
    )
    op.create_table(
        "sheet_revisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("page_index", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_sheet_revisions_project_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sheet_revisions")),
    )
    op.create_table(
        "site_walks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "capturing", "uploading", "drafting", "ready", "failed", "sent", name="walkstatus"
            ),
            nullable=False,
        ),
        sa.Column("missing_media_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("draft_failure_count", sa.Integer(), nullable=False),
        sa.Column(
            "report", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("report_version", sa.Integer(), nullable=False),
        sa.Column(
            "send_status",
            sa.Enum("sending", "failed", "unconfirmed", name="reportsendstatus"),
            nullable=True,
        ),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_site_walks_author_id")),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_site_walks_project_id")
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_site_walks_recipient_id")
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_site_walks_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_site_walks")),
    )
    op.create_index(
        op.f("ix_site_walks_project_id_version"),
        "site_walks",
        ["project_id", "version"],
        unique=False,
    )
    op.create_table(
        "conversation_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("role", sa.Enum("user", "assistant", name="messagerole"), nullable=False),
        sa.Column(
            "status",
            sa.Enum("streaming", "done", "stopped", "failed", name="messagestatus"),
            nullable=False,
        ),
        sa.Column("mode", sa.Enum("standard", "advanced", name="assistantmode"), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("sheet_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("thinking", sa.Text(), nullable=False),
        sa.Column("thinking_seconds", sa.Integer(), nullable=True),
        sa.Column(
            "sources", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "web_search",
            sa.Enum("not_used", "succeeded", "failed", name="websearchstatus"),
            nullable=False,
        ),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'streaming') = (lease_expires_at IS NOT NULL)",
            name=op.f("ck_conversation_messages_lease"),
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_conversation_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_conversation_messages_project_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversation_messages")),
        sa.UniqueConstraint(
            "conversation_id",
            "position",
            name=op.f("uq_conversation_messages_conversation_id_position"),
        ),
    )
    op.create_index(
        op.f("ix_conversation_messages_lease_expires_at"),
        "conversation_messages",
        ["lease_expires_at"],
        unique=False,
        postgresql_where=sa.text("lease_expires_at IS NOT NULL"),
    )
    op.create_table(
        "plan_import_pages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("page_number", sa.Integer(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("page_index", sa.Integer(), nullable=False),
        sa.Column("revision_id", sa.Uuid(), nullable=True),
        sa.Column("sheet_number", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("kind", sa.Enum("floor_plan", "other", name="sheetkind"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["import_id"], ["plan_imports.id"], name=op.f("fk_plan_import_pages_import_id")
        ),
        sa.ForeignKeyConstraint(
            ["revision_id"], ["sheet_revisions.id"], name=op.f("fk_plan_import_pages_revision_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plan_import_pages")),
        sa.UniqueConstraint(
            "import_id", "page_number", name=op.f("uq_plan_import_pages_import_id_page_number")
        ),
    )
    op.create_table(
        "plan_sheets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sheet_number", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("kind", sa.Enum("floor_plan", "other", name="sheetkind"), nullable=False),
        sa.Column("revision_id", sa.Uuid(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("tile_size", sa.Integer(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_plan_sheets_project_id")
        ),
        sa.ForeignKeyConstraint(
            ["revision_id"], ["sheet_revisions.id"], name=op.f("fk_plan_sheets_revision_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plan_sheets")),
    )
    op.create_index(
        op.f("ix_plan_sheets_project_id_version"),
        "plan_sheets",
        ["project_id", "version"],
        unique=False,
    )
    op.create_table(
        "task_comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_task_comments_project_id")
        ),
        sa.ForeignKeyConstraint(
            ["task_id"], ["project_tasks.id"], name=op.f("fk_task_comments_task_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_task_comments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_task_comments")),
    )
    op.create_index(
        op.f("ix_task_comments_project_id_version"),
        "task_comments",
        ["project_id", "version"],
        unique=False,
    )
    op.create_index(op.f("ix_task_comments_task_id"), "task_comments", ["task_id"], unique=False)
    op.create_table(
        "walk_media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("walk_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("photo", "audio", name="mediakind"), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_seconds", sa.Double(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("location_tag", sa.Text(), nullable=False),
        sa.Column(
            "transcription_status",
            sa.Enum("pending", "done", "unreadable", "deferred", name="transcriptionstatus"),
            nullable=True,
        ),
        sa.Column("transcript", sa.Text(), nullable=True),
        sa.Column(
            "transcript_segments",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_walk_media_project_id")
        ),
        sa.ForeignKeyConstraint(["walk_id"], ["site_walks.id"], name=op.f("fk_walk_media_walk_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_walk_media")),
    )
    op.create_index(
        op.f("ix_walk_media_project_id_version"),
        "walk_media",
        ["project_id", "version"],
        unique=False,
    )
    op.create_index(op.f("ix_walk_media_walk_id"), "walk_media", ["walk_id"], unique=False)
    op.create_table(
        "markers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("device_type", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("circuit", sa.Text(), nullable=False),
        sa.Column("sheet_id", sa.Uuid(), nullable=True),
        sa.Column("x", sa.Double(), nullable=True),
        sa.Column("y", sa.Double(), nullable=True),
        sa.Column("is_position_imported", sa.Boolean(), nullable=False),
        sa.Column(
            "phase", sa.Enum("box_set", "wire_run", "trimmed", "done", name="phase"), nullable=True
        ),
        sa.Column("last_rollback_event_id", sa.Uuid(), nullable=True),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nulls(x, y) = 2 OR num_nulls(sheet_id, x, y) = 0",
            name=op.f("ck_markers_position_complete"),
        ),
        sa.CheckConstraint(
            "x BETWEEN 0 AND 1 AND y BETWEEN 0 AND 1", name=op.f("ck_markers_position_range")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_markers_project_id")
        ),
        sa.ForeignKeyConstraint(["sheet_id"], ["plan_sheets.id"], name=op.f("fk_markers_sheet_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_markers")),
    )
    op.create_index(
        op.f("ix_markers_project_id_version"), "markers", ["project_id", "version"], unique=False
    )
    op.create_index(
        "uq_markers_label",
        "markers",
        ["project_id", sa.literal_column("lower(label)")],
        unique=True,
        postgresql_where=sa.text("NOT is_deleted"),
    )
    op.create_table(
        "marker_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("marker_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "from_phase",
            sa.Enum("box_set", "wire_run", "trimmed", "done", name="phase"),
            nullable=True,
        ),
        sa.Column(
            "to_phase",
            sa.Enum("box_set", "wire_run", "trimmed", "done", name="phase"),
            nullable=True,
        ),
        sa.Column("is_superseded", sa.Boolean(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["marker_id"], ["markers.id"], name=op.f("fk_marker_events_marker_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_marker_events_project_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_marker_events_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_marker_events")),
    )
    op.create_index(
        op.f("ix_marker_events_marker_id"), "marker_events", ["marker_id"], unique=False
    )
    op.create_index(
        op.f("ix_marker_events_project_id_version"),
        "marker_events",
        ["project_id", "version"],
        unique=False,
    )
    op.create_table(
        "rfis",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("question", sa.Text(), nullable=False),
        sa.Column(
            "status", sa.Enum("open", "answered", "closed", name="rfistatus"), nullable=False
        ),
        sa.Column("marker_id", sa.Uuid(), nullable=True),
        sa.Column("sheet_id", sa.Uuid(), nullable=True),
        sa.Column("x", sa.Double(), nullable=True),
        sa.Column("y", sa.Double(), nullable=True),
        sa.Column("sheet_revision_id", sa.Uuid(), nullable=True),
        sa.Column("sheet_number", sa.Text(), nullable=True),
        sa.Column("sheet_width", sa.Integer(), nullable=True),
        sa.Column("sheet_height", sa.Integer(), nullable=True),
        sa.Column("sheet_tile_size", sa.Integer(), nullable=True),
        sa.Column("snapshot_url", sa.Text(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("raised_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_rfis_author_id")),
        sa.ForeignKeyConstraint(["marker_id"], ["markers.id"], name=op.f("fk_rfis_marker_id")),
        sa.ForeignKeyConstraint(["project_id"], ["projects.id"], name=op.f("fk_rfis_project_id")),
        sa.ForeignKeyConstraint(["sheet_id"], ["plan_sheets.id"], name=op.f("fk_rfis_sheet_id")),
        sa.ForeignKeyConstraint(
            ["sheet_revision_id"], ["sheet_revisions.id"], name=op.f("fk_rfis_sheet_revision_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rfis")),
        sa.UniqueConstraint("project_id", "number", name=op.f("uq_rfis_project_id_number")),
    )
    op.create_index(
        op.f("ix_rfis_project_id_version"), "rfis", ["project_id", "version"], unique=False
    )
    op.create_table(
        "rfi_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rfi_id", sa.Uuid(), nullable=False),
        sa.Column("response_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("recipients", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("refused_recipients", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status", sa.Enum("queued", "sent", "failed", name="emailstatus"), nullable=False
        ),
        sa.Column(
            "failure",
            sa.Enum("not_sent", "recipients_refused", "may_have_been_sent", name="emailfailure"),
            nullable=True,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_rfi_emails_project_id")
        ),
        sa.ForeignKeyConstraint(["rfi_id"], ["rfis.id"], name=op.f("fk_rfi_emails_rfi_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_rfi_emails_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rfi_emails")),
    )
    op.create_index(
        op.f("ix_rfi_emails_project_id_version"),
        "rfi_emails",
        ["project_id", "version"],
        unique=False,
    )
    op.create_index(op.f("ix_rfi_emails_rfi_id"), "rfi_emails", ["rfi_id"], unique=False)
    op.create_table(
        "rfi_responses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rfi_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_rfi_responses_project_id")
        ),
        sa.ForeignKeyConstraint(["rfi_id"], ["rfis.id"], name=op.f("fk_rfi_responses_rfi_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_rfi_responses_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rfi_responses")),
    )
    op.create_index(
        op.f("ix_rfi_responses_project_id_version"),
        "rfi_responses",
        ["project_id", "version"],
        unique=False,
    )
    op.create_index(op.f("ix_rfi_responses_rfi_id"), "rfi_responses", ["rfi_id"], unique=False)
