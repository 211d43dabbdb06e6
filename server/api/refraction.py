"""The request and response shapes of spectacle values, which exams and prescriptions share."""

from decimal import Decimal
from typing import Any

from rest_framework import serializers

from api.common.fields import BoundedIntegerField
from api.common.serializers import BaseSerializer
from clinical.models.refraction import (
    ADD_RANGE,
    AXIS_RANGE,
    CYLINDER_RANGE,
    PRISM_RANGE,
    SPHERE_RANGE,
    MeasurementRange,
    PrismBase,
)


class MeasurementField(serializers.FloatField):
    """An optional JSON number on a step of `value_range`. Quarters and halves are exact in binary floating point."""

    def __init__(self, value_range: MeasurementRange, allowed_values: str) -> None:
        self.value_range = value_range
        message = f"Enter {allowed_values}, in steps of {value_range.step}."
        super().__init__(
            min_value=float(value_range.minimum),
            max_value=float(value_range.maximum),
            required=False,
            allow_null=True,
            help_text=f"A multiple of {value_range.step}.",
            error_messages=dict.fromkeys(["invalid", "overflow"], message),
        )

    def to_internal_value(self, data: object) -> float:
        if isinstance(data, bool) or not isinstance(data, int | float) or Decimal(data) not in self.value_range:
            self.fail("invalid")
        return float(data)


class EyeRefractionSerializer(BaseSerializer):
    sphere = serializers.FloatField(allow_null=True)
    cylinder = serializers.FloatField(allow_null=True)
    axis = serializers.IntegerField(allow_null=True)
    add = serializers.FloatField(allow_null=True)
    prism = serializers.FloatField(allow_null=True)
    prism_base = serializers.ChoiceField(PrismBase.values, allow_null=True)


class EyeRefractionValuesSerializer(BaseSerializer):
    sphere = MeasurementField(SPHERE_RANGE, "−20.00 to +20.00")
    cylinder = MeasurementField(CYLINDER_RANGE, "−10.00 to 0")
    axis = BoundedIntegerField(AXIS_RANGE, required=False, allow_null=True)
    add = MeasurementField(ADD_RANGE, "+0.25 to +5.00")
    prism = MeasurementField(PRISM_RANGE, "0.25 to 20.00")
    prism_base = serializers.ChoiceField(PrismBase.values, required=False, allow_null=True)

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        errors = {}
        if values.get("cylinder") is not None and values.get("sphere") is None:
            errors["sphere"] = "A cylinder needs a sphere, or Plano."
        if values.get("cylinder") and values.get("axis") is None:
            errors["axis"] = "A cylinder needs an axis."
        if values.get("cylinder") is None and values.get("axis") is not None:
            errors["cylinder"] = "An axis needs a cylinder."
        if (values.get("prism") is None) != (values.get("prism_base") is None):
            errors["prism"] = "A prism needs both an amount and a base."
        if errors:
            raise serializers.ValidationError(errors)
        return values
