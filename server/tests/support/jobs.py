import asyncio

from duskline.services import open_services


def run_job(settings, upstream, job):
    """Run a scheduled job as the worker does, and wait for its mail and uploads."""

    async def run_with_services():
        async with open_services(settings, upstream) as services:
            await job(services)

    asyncio.run(run_with_services())
