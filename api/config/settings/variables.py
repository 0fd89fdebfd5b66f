import environ


def read_dependent_variable(name: str, *, required_by: str) -> str:
    """Read a variable that is required only when the setting `required_by` has a value."""
    return environ.Env().str(name) if required_by else ""
