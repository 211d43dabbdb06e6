from django.db import migrations, models

# Every write of an open recall recomputes the copied columns, so the other triggers only have to update the row.
# PostgreSQL locks the row before it calls the function, whose queries then see what the previous holder committed.
CREATE_TRIGGERS_SQL = """
    CREATE FUNCTION copy_patient_activity() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        SELECT
            max(start_at) FILTER (WHERE status IN ('checked_in', 'completed')),
            max(end_at) FILTER (WHERE status IN ('booked', 'checked_in'))
        INTO NEW.last_attended_at, NEW.booked_until
        FROM scheduling_appointment WHERE patient_id = NEW.patient_id;
        SELECT max(exam_date) INTO NEW.last_exam_date
        FROM clinical_exam WHERE patient_id = NEW.patient_id AND entered_in_error_at IS NULL;
        NEW.is_patient_archived := EXISTS (SELECT FROM patients_patient WHERE id = NEW.patient_id AND archived);
        RETURN NEW;
    END
    $$;
    CREATE FUNCTION update_recalls_for_inserted_rows() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        UPDATE recalls_recall SET status = status
        WHERE status = 'open' AND is_current AND patient_id IN (SELECT patient_id FROM inserted);
        RETURN NULL;
    END
    $$;
    CREATE FUNCTION update_recalls_for_changed_row() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        UPDATE recalls_recall SET status = status
        WHERE status = 'open' AND is_current AND patient_id IN (OLD.patient_id, NEW.patient_id);
        RETURN NULL;
    END
    $$;
    CREATE FUNCTION update_recalls_for_patient() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        UPDATE recalls_recall SET status = status WHERE status = 'open' AND is_current AND patient_id = NEW.id;
        RETURN NULL;
    END
    $$;

    CREATE TRIGGER activity_before_write BEFORE INSERT OR UPDATE ON recalls_recall
        FOR EACH ROW WHEN (NEW.status = 'open' AND NEW.is_current) EXECUTE FUNCTION copy_patient_activity();
    CREATE TRIGGER recalls_after_insert AFTER INSERT ON scheduling_appointment REFERENCING NEW TABLE AS inserted
        FOR EACH STATEMENT EXECUTE FUNCTION update_recalls_for_inserted_rows();
    CREATE TRIGGER recalls_after_change AFTER UPDATE OF patient_id, start_at, end_at, status OR DELETE
        ON scheduling_appointment FOR EACH ROW EXECUTE FUNCTION update_recalls_for_changed_row();
    CREATE TRIGGER recalls_after_insert AFTER INSERT ON clinical_exam REFERENCING NEW TABLE AS inserted
        FOR EACH STATEMENT EXECUTE FUNCTION update_recalls_for_inserted_rows();
    CREATE TRIGGER recalls_after_change AFTER UPDATE OF patient_id, exam_date, entered_in_error_at OR DELETE
        ON clinical_exam FOR EACH ROW EXECUTE FUNCTION update_recalls_for_changed_row();
    CREATE TRIGGER recalls_after_change AFTER UPDATE ON patients_patient
        FOR EACH ROW WHEN (OLD.archived <> NEW.archived) EXECUTE FUNCTION update_recalls_for_patient();

    UPDATE recalls_recall SET status = status WHERE status = 'open' AND is_current;
"""
DROP_TRIGGERS_SQL = """
    DROP FUNCTION
        copy_patient_activity, update_recalls_for_inserted_rows, update_recalls_for_changed_row,
        update_recalls_for_patient
    CASCADE
"""


class Migration(migrations.Migration):
    dependencies = [
        ("recalls", "0001_initial"),
        ("clinical", "0003_immutable_prescriptions"),
        ("scheduling", "0004_active_appointment_index"),
    ]

    operations = [
        migrations.AddField(
            model_name="recall",
            name="booked_until",
            field=models.DateTimeField(editable=False, null=True),
        ),
        migrations.AddField(
            model_name="recall",
            name="is_patient_archived",
            field=models.BooleanField(db_default=False, editable=False),
        ),
        migrations.AddField(
            model_name="recall",
            name="last_attended_at",
            field=models.DateTimeField(editable=False, null=True),
        ),
        migrations.AddField(
            model_name="recall",
            name="last_exam_date",
            field=models.DateField(editable=False, null=True),
        ),
        migrations.RunSQL([CREATE_TRIGGERS_SQL], [DROP_TRIGGERS_SQL]),
    ]
