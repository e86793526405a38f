"""The caller's network, as a rate-limit key."""

from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated

from fastapi import Depends, Request

from homestand.accounts.hashing import hash_identifier
from homestand.core.dependencies import CurrentRuntime

# One subscriber can use every address of a /64.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_network(host: str) -> str:
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if not isinstance(address, IPv6Address):
        return str(address)
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(ip_network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


async def get_client_network_hash(request: Request, runtime: CurrentRuntime) -> str:
    host = request.client.host if request.client else ""
    return hash_identifier(get_network(host), secret_key=runtime.settings.secret_key)


ClientNetworkHash = Annotated[str, Depends(get_client_network_hash)]
