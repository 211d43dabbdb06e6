import django.contrib.postgres.fields
import django.db.models.deletion
from django.db import migrations, models

# Insertions are logged once per statement, since an import or a bulk invite inserts thousands of rows in each.
CREATE_TRIGGERS_SQL = """
    CREATE FUNCTION log_inserted_patients() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        INSERT INTO reports_patientchange (practice_id, patient_id) SELECT practice_id, id FROM inserted;
        RETURN NULL;
    END
    $$;
    CREATE FUNCTION log_changed_patient() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        INSERT INTO reports_patientchange (practice_id, patient_id) VALUES (OLD.practice_id, OLD.id);
        RETURN NULL;
    END
    $$;
    CREATE FUNCTION log_patients_of_inserted_rows() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        INSERT INTO reports_patientchange (practice_id, patient_id)
        SELECT practice_id, id FROM patients_patient WHERE id = ANY(ARRAY(SELECT patient_id FROM inserted));
        RETURN NULL;
    END
    $$;
    CREATE FUNCTION log_patients_of_changed_row() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        INSERT INTO reports_patientchange (practice_id, patient_id)
        SELECT practice_id, id FROM patients_patient WHERE id IN (OLD.patient_id, NEW.patient_id);
        RETURN NULL;
    END
    $$;

    CREATE TRIGGER counts_after_insert AFTER INSERT ON patients_patient REFERENCING NEW TABLE AS inserted
        FOR EACH STATEMENT EXECUTE FUNCTION log_inserted_patients();
    CREATE TRIGGER counts_after_change AFTER UPDATE OF archived, date_of_birth, email OR DELETE ON patients_patient
        FOR EACH ROW EXECUTE FUNCTION log_changed_patient();

    CREATE TRIGGER counts_after_insert AFTER INSERT ON members_member REFERENCING NEW TABLE AS inserted
        FOR EACH STATEMENT EXECUTE FUNCTION log_patients_of_inserted_rows();
    CREATE TRIGGER counts_after_change AFTER UPDATE OF patient_id OR DELETE ON members_member
        FOR EACH ROW EXECUTE FUNCTION log_patients_of_changed_row();

    CREATE TRIGGER counts_after_insert AFTER INSERT ON members_guardianship REFERENCING NEW TABLE AS inserted
        FOR EACH STATEMENT EXECUTE FUNCTION log_patients_of_inserted_rows();
    CREATE TRIGGER counts_after_change AFTER UPDATE OF patient_id, approved_on OR DELETE ON members_guardianship
        FOR EACH ROW EXECUTE FUNCTION log_patients_of_changed_row();

    CREATE TRIGGER counts_after_insert AFTER INSERT ON imports_invitation REFERENCING NEW TABLE AS inserted
        FOR EACH STATEMENT EXECUTE FUNCTION log_patients_of_inserted_rows();
    CREATE TRIGGER counts_after_change AFTER UPDATE OF patient_id, status OR DELETE ON imports_invitation
        FOR EACH ROW EXECUTE FUNCTION log_patients_of_changed_row();

    INSERT INTO reports_patientchange (practice_id, patient_id) SELECT practice_id, id FROM patients_patient;
"""
DROP_TRIGGERS_SQL = """
    DROP FUNCTION
        log_inserted_patients, log_changed_patient, log_patients_of_inserted_rows, log_patients_of_changed_row
    CASCADE
"""


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("imports", "0002_stored_preview"),
        ("members", "0003_staff_index"),
        ("practices", "0002_optometrist_photo"),
    ]

    operations = [
        migrations.CreateModel(
            name="PatientCounts",
            fields=[
                (
                    "practice",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="+",
                        serialize=False,
                        to="practices.practice",
                    ),
                ),
                ("count_by_category", models.JSONField(default=dict)),
            ],
        ),
        migrations.CreateModel(
            name="PatientChange",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                ("patient_id", models.UUIDField()),
                (
                    "practice",
                    models.ForeignKey(
                        db_constraint=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="practices.practice",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="CountedPatient",
            fields=[
                ("patient_id", models.UUIDField(primary_key=True, serialize=False)),
                ("categories", django.contrib.postgres.fields.ArrayField(base_field=models.TextField(), size=None)),
                ("expires_on", models.DateField(null=True)),
                (
                    "practice",
                    models.ForeignKey(
                        db_constraint=False,
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="practices.practice",
                    ),
                ),
            ],
            options={
                "indexes": [models.Index(fields=["practice", "expires_on"], name="counted_patient_by_expiry")],
            },
        ),
        migrations.RunSQL([CREATE_TRIGGERS_SQL], [DROP_TRIGGERS_SQL]),
    ]
