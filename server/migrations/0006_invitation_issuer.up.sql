-- The issuer has seen the invitation's code, so the code expires when they are removed or demoted.
ALTER TABLE memberships ADD COLUMN invitation_issued_by uuid REFERENCES users;
