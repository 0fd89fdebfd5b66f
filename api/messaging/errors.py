class GatewayError(Exception):
    """A gateway did not confirm that it accepted a message. After a timeout the message may still be sent."""
