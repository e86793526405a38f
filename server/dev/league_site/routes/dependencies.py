from typing import Annotated

from fastapi import Depends, Request

from dev.league_site.league import League


async def get_league(request: Request) -> League:
    league: League = request.app.state.league
    return league


CurrentLeague = Annotated[League, Depends(get_league)]
