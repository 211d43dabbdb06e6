from django.db import migrations

CREATE_TRIGGER_SQL = """
    CREATE FUNCTION refuse_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        RAISE EXCEPTION 'patients_auditentry is append-only' USING ERRCODE = 'restrict_violation';
    END
    $$;
    CREATE TRIGGER audit_entry_append_only BEFORE UPDATE OR DELETE ON patients_auditentry
        FOR EACH ROW EXECUTE FUNCTION refuse_audit_change();
"""


class Migration(migrations.Migration):
    dependencies = [("patients", "0001_initial")]

    operations = [migrations.RunSQL([CREATE_TRIGGER_SQL], ["DROP FUNCTION refuse_audit_change CASCADE"])]
