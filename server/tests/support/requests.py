def count_available_cells(api, region_ids, feeds="forecast"):
    response = api.get("/forecasts", params={"regionIds": ",".join(region_ids), "feeds": feeds})
    return sum(cell["status"] == "ok" for cell in response.json().get("cells", []))
