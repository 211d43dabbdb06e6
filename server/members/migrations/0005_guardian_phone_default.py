from django.db import migrations, models


# The previous release keeps running while the migrations are applied, and its inserts omit this column.
class Migration(migrations.Migration):
    dependencies = [
        ("members", "0004_guardian_phone"),
    ]

    operations = [
        migrations.AlterField(
            model_name="member",
            name="guardian_phone",
            field=models.CharField(blank=True, db_default="", default="", max_length=20),
        ),
    ]
