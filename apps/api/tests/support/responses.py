"""Readers of the error envelope."""


def get_refusal(response):
    return response.status_code, response.json()["code"]


def list_field_errors(response):
    return [(error["field"], error["code"]) for error in response.json()["fieldErrors"]]
