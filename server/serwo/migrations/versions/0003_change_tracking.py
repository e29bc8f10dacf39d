"""Create the triggers that fill `record_changes` for the change feed."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION track_changed_rows() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            INSERT INTO record_changes (company_id, table_name, record_id, transaction_id)
            SELECT company_id, TG_TABLE_NAME, id, pg_current_xact_id()::text::bigint
            FROM changed_rows
            ON CONFLICT ON CONSTRAINT pk_record_changes
            DO UPDATE SET transaction_id = excluded.transaction_id
            WHERE record_changes.transaction_id <> excluded.transaction_id;
            RETURN NULL;
        END $$
    """)
    # A trigger with a transition table has one event, so each table needs three.
    op.execute("""
        CREATE PROCEDURE enable_change_tracking(tracked_table regclass) LANGUAGE plpgsql AS $$
        DECLARE
            operation text;
        BEGIN
            FOREACH operation IN ARRAY ARRAY['insert', 'update', 'delete'] LOOP
                EXECUTE format(
                    'CREATE TRIGGER track_%1$s AFTER %1$s ON %2$s'
                    ' REFERENCING %3$s TABLE AS changed_rows'
                    ' FOR EACH STATEMENT EXECUTE FUNCTION track_changed_rows()',
                    operation, tracked_table, CASE operation WHEN 'delete' THEN 'OLD' ELSE 'NEW' END
                );
            END LOOP;
        END $$
    """)
    op.execute("""
        DO $$
        DECLARE
            tenant_table regclass;
        BEGIN
            FOR tenant_table IN
                SELECT conrelid::regclass FROM pg_constraint
                WHERE confrelid = 'companies'::regclass AND conrelid::regclass::text NOT IN (
                    'account_codes', 'api_keys', 'applied_mutations', 'export_jobs',
                    'number_counters', 'refresh_tokens', 'status_links', 'workspace_archives'
                )
            LOOP
                CALL enable_change_tracking(tenant_table);
            END LOOP;
        END $$
    """)
    op.execute("""
        CREATE FUNCTION track_changed_company() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            IF TG_OP = 'DELETE' THEN
                DELETE FROM record_changes WHERE company_id = OLD.id;
            ELSE
                INSERT INTO record_changes (company_id, table_name, record_id, transaction_id)
                VALUES (NEW.id, TG_TABLE_NAME, NEW.id, pg_current_xact_id()::text::bigint)
                ON CONFLICT ON CONSTRAINT pk_record_changes
                DO UPDATE SET transaction_id = excluded.transaction_id;
            END IF;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER track_company AFTER INSERT OR UPDATE OR DELETE ON companies
        FOR EACH ROW EXECUTE FUNCTION track_changed_company()
    """)
