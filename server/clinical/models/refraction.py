"""The spectacle values of both eyes. `od` is the right eye, `os` the left, and null means "not measured"."""

from dataclasses import dataclass
from decimal import Decimal

from django.db import models
from django.db.models import Q
from django.db.models.functions import Mod
from django.db.models.lookups import Exact

EYES = ("od", "os")
EYE_FIELDS = ("sphere", "cylinder", "axis", "add", "prism", "prism_base")
REFRACTION_FIELDS = (*(f"{eye}_{name}" for eye in EYES for name in EYE_FIELDS), "pupillary_distance")


@dataclass(frozen=True)
class MeasurementRange:
    minimum: Decimal
    maximum: Decimal
    step: Decimal = Decimal("0.25")

    def __contains__(self, value: Decimal) -> bool:
        return self.minimum <= value <= self.maximum and value % self.step == 0

    def build_constraint(self, field_name: str, prefix: str) -> models.CheckConstraint:
        is_on_step = Exact(Mod(field_name, self.step, output_field=models.DecimalField()), 0)
        condition = Q(is_on_step, **{f"{field_name}__range": (self.minimum, self.maximum)})
        return models.CheckConstraint(condition=condition, name=f"{prefix}_{field_name}_range")


SPHERE_RANGE = MeasurementRange(Decimal(-20), Decimal(20))
CYLINDER_RANGE = MeasurementRange(Decimal(-10), Decimal(0))
ADD_RANGE = MeasurementRange(Decimal("0.25"), Decimal(5))
PRISM_RANGE = MeasurementRange(Decimal("0.25"), Decimal(20))
PUPILLARY_DISTANCE_RANGE_MM = MeasurementRange(Decimal(40), Decimal(80), Decimal("0.5"))
AXIS_RANGE = (0, 180)


class PrismBase(models.TextChoices):
    UP = "up"
    DOWN = "down"
    IN = "in"
    OUT = "out"


class RefractionModel(models.Model):
    """A subclass lists `build_refraction_constraints(...)` in its own `Meta.constraints`."""

    od_sphere = models.DecimalField(max_digits=4, decimal_places=2, null=True)
    od_cylinder = models.DecimalField(max_digits=4, decimal_places=2, null=True)
    od_axis = models.PositiveSmallIntegerField(null=True)
    od_add = models.DecimalField(max_digits=4, decimal_places=2, null=True)
    od_prism = models.DecimalField(max_digits=4, decimal_places=2, null=True)
    od_prism_base = models.CharField(max_length=4, choices=PrismBase, null=True)
    os_sphere = models.DecimalField(max_digits=4, decimal_places=2, null=True)
    os_cylinder = models.DecimalField(max_digits=4, decimal_places=2, null=True)
    os_axis = models.PositiveSmallIntegerField(null=True)
    os_add = models.DecimalField(max_digits=4, decimal_places=2, null=True)
    os_prism = models.DecimalField(max_digits=4, decimal_places=2, null=True)
    os_prism_base = models.CharField(max_length=4, choices=PrismBase, null=True)
    pupillary_distance = models.DecimalField(max_digits=4, decimal_places=2, null=True)

    class Meta:
        abstract = True

    @property
    def od(self) -> dict[str, object]:
        return self.get_eye_values("od")

    @property
    def os(self) -> dict[str, object]:
        return self.get_eye_values("os")

    def get_eye_values(self, eye: str) -> dict[str, object]:
        return {name: getattr(self, f"{eye}_{name}") for name in EYE_FIELDS}


def build_refraction_constraints(prefix: str) -> list[models.CheckConstraint]:
    return [
        *(constraint for eye in EYES for constraint in _build_eye_constraints(eye, prefix)),
        PUPILLARY_DISTANCE_RANGE_MM.build_constraint("pupillary_distance", prefix),
    ]


def _build_eye_constraints(eye: str, prefix: str) -> list[models.CheckConstraint]:
    def match(**lookups: object) -> Q:
        return Q(**{f"{eye}_{lookup}": value for lookup, value in lookups.items()})

    conditions = {
        "axis_range": match(axis__range=AXIS_RANGE),
        "cylinder_has_axis": match(cylinder__isnull=True) | match(cylinder=0) | match(axis__isnull=False),
        "prism_has_base": match(prism__isnull=True, prism_base__isnull=True)
        | match(prism__isnull=False, prism_base__isnull=False, prism_base__in=PrismBase.values),
    }
    ranges = {"sphere": SPHERE_RANGE, "cylinder": CYLINDER_RANGE, "add": ADD_RANGE, "prism": PRISM_RANGE}
    return [
        *(value_range.build_constraint(f"{eye}_{name}", prefix) for name, value_range in ranges.items()),
        *(models.CheckConstraint(condition=value, name=f"{prefix}_{eye}_{name}") for name, value in conditions.items()),
    ]
