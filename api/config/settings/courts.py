"""Settings of the court source."""
