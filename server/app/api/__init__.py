from app.api import administration, history, insights, live, media, reporting, sync, tasks

ROUTERS = (
    administration.router,
    sync.router,
    media.router,
    live.router,
    tasks.router,
    history.router,
    insights.router,
    reporting.router,
)
