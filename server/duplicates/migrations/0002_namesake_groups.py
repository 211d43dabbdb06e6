from django.db import migrations, models

KEY = "practice_id, normalized_name, date_of_birth"
OLD_KEY = "OLD.practice_id, OLD.normalized_name, OLD.date_of_birth"
NEW_KEY = "NEW.practice_id, NEW.normalized_name, NEW.date_of_birth"

# Insertions are counted once per statement, since an import inserts thousands of patients in each.
CREATE_TRIGGERS_SQL = """
    CREATE FUNCTION count_inserted_patients() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        INSERT INTO duplicates_namesakegroup AS existing ({key}, patient_count)
        SELECT {key}, count(*) FROM inserted GROUP BY {key} ORDER BY {key}
        ON CONFLICT ({key}) DO UPDATE SET patient_count = existing.patient_count + excluded.patient_count;
        RETURN NULL;
    END
    $$;
    CREATE FUNCTION count_changed_patient() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        INSERT INTO duplicates_namesakegroup AS existing ({key}, patient_count)
        SELECT * FROM (VALUES ({old_key}, -1), ({new_key}, 1)) AS changes ({key}, difference)
        WHERE practice_id IS NOT NULL ORDER BY {key}
        ON CONFLICT ({key}) DO UPDATE SET patient_count = existing.patient_count + excluded.patient_count;
        DELETE FROM duplicates_namesakegroup WHERE ({key}) = ({old_key}) AND patient_count <= 0;
        RETURN NULL;
    END
    $$;
    CREATE TRIGGER namesakes_after_insert AFTER INSERT ON patients_patient REFERENCING NEW TABLE AS inserted
        FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_patients();
    CREATE TRIGGER namesakes_after_update AFTER UPDATE ON patients_patient
        FOR EACH ROW WHEN (({old_key}) <> ({new_key})) EXECUTE FUNCTION count_changed_patient();
    CREATE TRIGGER namesakes_after_delete AFTER DELETE ON patients_patient
        FOR EACH ROW EXECUTE FUNCTION count_changed_patient();
    INSERT INTO duplicates_namesakegroup ({key}, patient_count)
    SELECT {key}, count(*) FROM patients_patient GROUP BY {key};
"""
DROP_TRIGGERS_SQL = "DROP FUNCTION count_inserted_patients, count_changed_patient CASCADE"


class Migration(migrations.Migration):
    dependencies = [
        ("duplicates", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="NamesakeGroup",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                ("practice_id", models.UUIDField()),
                ("normalized_name", models.TextField(db_collation="C")),
                ("date_of_birth", models.DateField()),
                ("patient_count", models.IntegerField()),
            ],
            options={
                "indexes": [
                    models.Index(
                        condition=models.Q(("patient_count__gt", 1)),
                        fields=["practice_id", "normalized_name", "date_of_birth"],
                        name="namesake_group_repeated",
                    )
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("practice_id", "normalized_name", "date_of_birth"), name="namesake_group_once"
                    )
                ],
            },
        ),
        migrations.RunSQL([CREATE_TRIGGERS_SQL.format(key=KEY, old_key=OLD_KEY, new_key=NEW_KEY)], [DROP_TRIGGERS_SQL]),
    ]
