CREATE FUNCTION notify_job_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('job_changed', OLD.id::text);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER job_changed AFTER UPDATE OF status OR DELETE ON jobs
FOR EACH ROW EXECUTE FUNCTION notify_job_changed();
