import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("imports", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="patientimport",
            name="is_complete",
            field=models.BooleanField(default=False),
        ),
        migrations.CreateModel(
            name="ErrorPage",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                ("index", models.PositiveIntegerField()),
                ("errors", models.JSONField()),
                ("is_last", models.BooleanField()),
                (
                    "patient_import",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="error_pages",
                        to="imports.patientimport",
                    ),
                ),
            ],
            options={
                "constraints": [models.UniqueConstraint(fields=("patient_import", "index"), name="error_page_once")],
            },
        ),
    ]
