from typing import Literal

from fastapi import Depends, Request
from fastapi.responses import PlainTextResponse
from prometheus_client import CONTENT_TYPE_PLAIN_0_0_4
from sqlalchemy import select

from gantry.auth.dependencies import require_centre_key
from gantry.core.dependencies import DatabaseDependency
from gantry.core.routing import create_router
from gantry.core.schemas import ResponseModel
from gantry.operations.metrics import render_metrics

router = create_router("operations")


class Health(ResponseModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(database: DatabaseDependency) -> Health:
    """Answers 200 while the database answers."""
    async with database.open_reader() as connection:
        await connection.execute(select(1))
    return Health()


@router.get("/metrics", response_class=PlainTextResponse, dependencies=[Depends(require_centre_key)])
async def get_metrics(request: Request, database: DatabaseDependency) -> PlainTextResponse:
    """Returns this process's metrics in Prometheus's text format."""
    content = await render_metrics(database, socket_count=len(request.app.state.live_hub.subscribers))
    return PlainTextResponse(content, media_type=CONTENT_TYPE_PLAIN_0_0_4)
