import logging


def configure_logging(level: int = logging.INFO) -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    # Libraries stay at WARNING: httpx logs each URL at INFO, and an APNs URL holds a device token.
    logging.getLogger("homestand").setLevel(level)
