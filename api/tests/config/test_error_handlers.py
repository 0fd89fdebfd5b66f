def test_unknown_route_returns_json_error(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "detail": "Not found."}
