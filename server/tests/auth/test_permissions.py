import pytest

from tests.support import factories
from tests.support.assertions import select_fields
from tests.support.clients import ApiClient


@pytest.mark.parametrize(
    ("role", "expected_codes"),
    [
        ("accountant", "doc.view profit.view report.run sales.view"),
        ("supervisor", "doc.view event.view live.view message.send report.run sales.view"),
    ],
)
def test_role_grants_its_preset(client, business, role, expected_codes):
    user = ApiClient(client, factories.create_access_token(business, role=role))

    permissions = user.get_json("/permissions")["items"]

    assert [permission["code"] for permission in permissions] == expected_codes.split()


def test_each_permission_has_its_own_branches(client, business, branch):
    second_branch = factories.create_branch(business, "Second")
    user = factories.create_user()
    factories.grant_access(user, business, codes=["sales.view"])
    factories.grant_access(
        user, business, codes=["doc.view"], branches=[branch], keep_existing=True
    )
    token = factories.create_session(user, business).token

    permissions = ApiClient(client, token).get_json("/permissions")["items"]

    assert select_fields(permissions, "code", "branchIds", "allBranches") == [
        ("doc.view", [str(branch.id)], False),
        ("sales.view", [str(branch.id), str(second_branch.id)], True),
    ]


def test_branch_list_omits_forbidden_branches(client, business, branch):
    factories.create_branch(business, "Second")
    supervisor = ApiClient(client, factories.create_access_token(business, branches=[branch]))

    assert select_fields(supervisor.get_json("/branches")["items"], "name") == [("Main",)]
