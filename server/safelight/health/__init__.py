"""The health route for load balancers and monitors."""
