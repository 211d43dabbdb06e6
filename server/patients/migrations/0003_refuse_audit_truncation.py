from django.db import migrations

# An AFTER trigger sees every table of the statement emptied, so `manage.py flush`, which empties them all, still works.
CREATE_TRIGGER_SQL = """
    CREATE FUNCTION refuse_audit_truncation() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        IF EXISTS (SELECT FROM practices_practice) THEN
            RAISE EXCEPTION 'patients_auditentry is append-only' USING ERRCODE = 'restrict_violation';
        END IF;
        RETURN NULL;
    END
    $$;
    CREATE TRIGGER audit_entry_no_truncation AFTER TRUNCATE ON patients_auditentry
        FOR EACH STATEMENT EXECUTE FUNCTION refuse_audit_truncation();
"""


class Migration(migrations.Migration):
    dependencies = [("patients", "0002_append_only_audit")]

    operations = [migrations.RunSQL([CREATE_TRIGGER_SQL], ["DROP FUNCTION refuse_audit_truncation CASCADE"])]
