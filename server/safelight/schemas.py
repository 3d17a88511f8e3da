from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """A JSON body: camelCase keys, no unknown field and no non-finite number."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        extra="forbid",
        allow_inf_nan=False,
    )


class RequestModel(ApiModel):
    """A body that a client sends, in which a snake_case key is an unknown field."""

    model_config = ConfigDict(validate_by_name=False)


class ErrorResponse(ApiModel):
    code: str
    detail: str
