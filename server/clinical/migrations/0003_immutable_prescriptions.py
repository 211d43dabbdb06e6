from django.db import migrations

# Three updates remain possible: marking it entered in error once, clearing the reference to a removed member, and
# moving it to the surviving record of a merge.
CREATE_UPDATE_TRIGGER_SQL = """
    CREATE FUNCTION refuse_prescription_change() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
        mutable_columns text[] := ARRAY['author_id', 'patient_id'];
    BEGIN
        IF OLD.entered_in_error_at IS NULL THEN
            mutable_columns := mutable_columns || ARRAY['entered_in_error_at', 'entered_in_error_by'];
        END IF;
        IF to_jsonb(NEW) - mutable_columns <> to_jsonb(OLD) - mutable_columns THEN
            RAISE EXCEPTION 'clinical_prescription is immutable' USING ERRCODE = 'restrict_violation';
        END IF;
        RETURN NEW;
    END
    $$;
    CREATE TRIGGER prescription_immutable BEFORE UPDATE ON clinical_prescription
        FOR EACH ROW EXECUTE FUNCTION refuse_prescription_change();
"""

# Deferred, because Django's cascade deletes the prescription before its patient.
CREATE_DELETE_TRIGGER_SQL = """
    CREATE FUNCTION refuse_prescription_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        IF EXISTS (SELECT FROM patients_patient WHERE id = OLD.patient_id) THEN
            RAISE EXCEPTION 'clinical_prescription is deleted only with its patient'
                USING ERRCODE = 'restrict_violation';
        END IF;
        RETURN NULL;
    END
    $$;
    CREATE CONSTRAINT TRIGGER prescription_retained AFTER DELETE ON clinical_prescription
        DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refuse_prescription_deletion();
"""


class Migration(migrations.Migration):
    dependencies = [("clinical", "0002_plans_and_prescriptions")]

    operations = [
        migrations.RunSQL([CREATE_UPDATE_TRIGGER_SQL], ["DROP FUNCTION refuse_prescription_change CASCADE"]),
        migrations.RunSQL([CREATE_DELETE_TRIGGER_SQL], ["DROP FUNCTION refuse_prescription_deletion CASCADE"]),
    ]
