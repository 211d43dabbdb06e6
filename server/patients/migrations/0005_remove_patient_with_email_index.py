from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [
        ("patients", "0004_patient_with_email_index"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="patient",
            name="patient_with_email",
        ),
    ]
