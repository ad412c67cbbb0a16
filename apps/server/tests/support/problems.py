def get_problem(response):
    """Returns the status and the code of an error response."""
    assert response.headers["content-type"] == "application/problem+json", response.text
    return response.status_code, response.json()["code"]
